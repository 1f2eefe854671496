"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "buildings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("region", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "fr", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("privacy_contact", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("offline_codes_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("region = 'ca'", name=op.f("ck_buildings_region")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buildings")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("daily_failure_count", sa.Integer(), nullable=False),
        sa.Column("failure_window_ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "fr", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "access_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "delivery",
                "cleaner",
                "guest",
                "other",
                name="accesscodecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("valid_from", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("valid_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("max_uses", sa.Integer(), nullable=False),
        sa.Column("uses", sa.Integer(), nullable=False),
        sa.Column("revoked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("uses BETWEEN 0 AND max_uses", name=op.f("ck_access_codes_uses")),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_access_codes_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_access_codes_created_by"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_codes")),
        sa.UniqueConstraint(
            "created_by",
            "building_id",
            "request_id",
            name=op.f("uq_access_codes_created_by_building_id_request_id"),
        ),
    )
    op.create_index(
        op.f("ix_access_codes_building_id_code_hash"),
        "access_codes",
        ["building_id", "code_hash"],
        unique=False,
    )
    op.create_index(
        op.f("ix_access_codes_building_id_valid_until"),
        "access_codes",
        ["building_id", "valid_until"],
        unique=False,
    )
    op.create_index(
        op.f("ix_access_codes_created_by_building_id_created_at_id"),
        "access_codes",
        ["created_by", "building_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "alert_read_markers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_alert_read_markers_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_alert_read_markers_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "building_id", name=op.f("pk_alert_read_markers")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column(
            "audience",
            sa.Enum(
                "members",
                "managers",
                "unit",
                "user",
                name="alertaudience",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("audience_id", sa.Uuid(), nullable=False),
        sa.Column("entry_point_id", sa.Uuid(), nullable=False),
        sa.Column("entry_point_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("arrival", "anomaly", name="alerttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "anomaly_kind",
            sa.Enum(
                "tailgating",
                "forced_open",
                "held_open",
                "loitering",
                "repeated_failed_codes",
                "controller_offline",
                "kiosk_offline",
                name="anomalykind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "severity",
            sa.Enum("low", "medium", "high", name="alertseverity", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "acknowledged", "dismissed", name="alertstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column("code_id", sa.Uuid(), nullable=True),
        sa.Column("code_label", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("snapshot_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_snapshot_stored", sa.Boolean(), nullable=False),
        sa.Column("snapshot_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("reviewer_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("reviewed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_alerts_building_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(
        op.f("ix_alerts_audience_id_audience_at_id"),
        "alerts",
        ["audience_id", "audience", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alerts_audience_id_audience_created_at"),
        "alerts",
        ["audience_id", "audience", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_alerts_building_id_at"), "alerts", ["building_id", "at"], unique=False)
    op.create_index(
        "ix_alerts_open_anomalies",
        "alerts",
        ["building_id", "at"],
        unique=False,
        postgresql_where=sa.text("type = 'anomaly' AND state = 'open'"),
    )
    op.create_index(
        "ix_alerts_snapshots",
        "alerts",
        ["at"],
        unique=False,
        postgresql_where=sa.text("snapshot_key IS NOT NULL"),
    )
    op.create_table(
        "entry_points",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "door", "garage", "mailroom", name="entrypointkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("controller_id", sa.Uuid(), nullable=True),
        sa.Column("controller_credential_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("controller_socket_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "door_position",
            sa.Enum("open", "closed", "unknown", name="doorposition", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_entry_points_building_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entry_points")),
        sa.UniqueConstraint(
            "controller_credential_hash", name=op.f("uq_entry_points_controller_credential_hash")
        ),
        sa.UniqueConstraint("controller_id", name=op.f("uq_entry_points_controller_id")),
    )
    op.create_index(
        op.f("ix_entry_points_building_id"), "entry_points", ["building_id"], unique=False
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("directory_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("hidden_from_kiosk", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"], ["buildings.id"], name=op.f("fk_units_building_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_units")),
    )
    op.create_index(
        "uq_units_building_id_label",
        "units",
        ["building_id", sa.literal_column("lower(label)")],
        unique=True,
    )
    op.create_table(
        "unlock_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("entry_point_id", sa.Uuid(), nullable=False),
        sa.Column("entry_point_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("app", "call", "code", name="unlockmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("actor_user_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("unit_label", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("code_id", sa.Uuid(), nullable=True),
        sa.Column("code_label", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "code_category",
            sa.Enum(
                "delivery",
                "cleaner",
                "guest",
                "other",
                name="accesscodecategory",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "result",
            sa.Enum(
                "success", "denied", "failed", name="unlockresult", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "controller_offline",
                "no_acknowledgement",
                "request_expired",
                "entry_point_disabled",
                "not_a_member",
                "call_not_connected",
                "code_unknown",
                "code_not_yet_valid",
                "code_expired",
                "code_used",
                "code_revoked",
                "code_wrong_entry_point",
                "keypad_locked",
                name="unlockreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("was_offline", sa.Boolean(), nullable=False),
        sa.Column("pending_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_unlock_events_building_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unlock_events")),
    )
    op.create_index(
        op.f("ix_unlock_events_actor_user_id_building_id_at_id"),
        "unlock_events",
        ["actor_user_id", "building_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unlock_events_building_id_at_id"),
        "unlock_events",
        ["building_id", "at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_unlock_events_code_id"), "unlock_events", ["code_id"], unique=False)
    op.create_index(
        op.f("ix_unlock_events_entry_point_id_at_id"),
        "unlock_events",
        ["entry_point_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unlock_events_pending_until"),
        "unlock_events",
        ["pending_until"],
        unique=False,
        postgresql_where=sa.text("pending_until IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_unlock_events_unit_id_at_id"),
        "unlock_events",
        ["unit_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("token_generation", sa.Integer(), nullable=False),
        sa.Column("confirmed_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("refreshed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "signed_out",
                "signed_out_remotely",
                "membership_removed",
                "token_reused",
                "expired",
                name="sessionendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "access_code_entry_points",
        sa.Column("access_code_id", sa.Uuid(), nullable=False),
        sa.Column("entry_point_id", sa.Uuid(), nullable=False),
        sa.Column("offline_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["access_code_id"],
            ["access_codes.id"],
            name=op.f("fk_access_code_entry_points_access_code_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["entry_point_id"],
            ["entry_points.id"],
            name=op.f("fk_access_code_entry_points_entry_point_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "access_code_id", "entry_point_id", name=op.f("pk_access_code_entry_points")
        ),
    )
    op.create_index(
        op.f("ix_access_code_entry_points_entry_point_id"),
        "access_code_entry_points",
        ["entry_point_id"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("voip_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("calls", sa.Boolean(), nullable=False),
        sa.Column("arrivals", sa.Boolean(), nullable=False),
        sa.Column("anomalies", sa.Boolean(), nullable=True),
        sa.Column("dnd_start", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("dnd_end", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("held_arrival_count", sa.Integer(), nullable=False),
        sa.Column("held_building_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("session_id", name=op.f("uq_device_tokens_session_id")),
    )
    op.create_index(
        "ix_device_tokens_held",
        "device_tokens",
        ["id"],
        unique=False,
        postgresql_where=sa.text("held_arrival_count > 0"),
    )
    op.create_index(op.f("ix_device_tokens_token"), "device_tokens", ["token"], unique=False)
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_device_tokens_voip_token"), "device_tokens", ["voip_token"], unique=False
    )
    op.create_table(
        "keypad_states",
        sa.Column("entry_point_id", sa.Uuid(), nullable=False),
        sa.Column("failure_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("locked_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["entry_point_id"],
            ["entry_points.id"],
            name=op.f("fk_keypad_states_entry_point_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("entry_point_id", name=op.f("pk_keypad_states")),
    )
    op.create_table(
        "kiosks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=True),
        sa.Column("entry_point_id", sa.Uuid(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unpaired", "active", "offline", name="kioskstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("credential_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("identity_public_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("pairing_code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("pairing_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("paired_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("manager_pin_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_seen_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "lock_state",
            sa.Enum(
                "locked", "pinned", "unlocked", name="kiosklockstate", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("camera_allowed", sa.Boolean(), nullable=True),
        sa.Column("microphone_allowed", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_kiosks_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["entry_point_id"],
            ["entry_points.id"],
            name=op.f("fk_kiosks_entry_point_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kiosks")),
        sa.UniqueConstraint("credential_hash", name=op.f("uq_kiosks_credential_hash")),
        sa.UniqueConstraint("pairing_code_hash", name=op.f("uq_kiosks_pairing_code_hash")),
    )
    op.create_index(op.f("ix_kiosks_building_id"), "kiosks", ["building_id"], unique=False)
    op.create_index(op.f("ix_kiosks_entry_point_id"), "kiosks", ["entry_point_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("resident", "manager", name="membershiprole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("invited_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("assigned_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("invitation_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("invitation_failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_memberships_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("fk_memberships_unit_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "user_id", "building_id", "role", name=op.f("uq_memberships_user_id_building_id_role")
        ),
    )
    op.create_index(
        op.f("ix_memberships_building_id"), "memberships", ["building_id"], unique=False
    )
    op.create_index(
        op.f("ix_memberships_invitation_due_at"),
        "memberships",
        ["invitation_due_at"],
        unique=False,
        postgresql_where=sa.text("invitation_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_memberships_unit_id"), "memberships", ["unit_id"], unique=False)
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("kiosk_id", sa.Uuid(), nullable=True),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("entry_point_id", sa.Uuid(), nullable=False),
        sa.Column("room_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("kiosk_public_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("kiosk_signature", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "connected",
                "ended",
                "missed",
                "declined",
                name="callstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "no_answer",
                "declined",
                "hung_up",
                "time_limit",
                "connection_lost",
                "verification_failed",
                "access_revoked",
                name="callendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("declined_by", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("answered_by", sa.Uuid(), nullable=True),
        sa.Column("answered_by_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("answering_session_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("answered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("deadline_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["answered_by"], ["users.id"], name=op.f("fk_calls_answered_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["building_id"], ["buildings.id"], name=op.f("fk_calls_building_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["kiosk_id"], ["kiosks.id"], name=op.f("fk_calls_kiosk_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("fk_calls_unit_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(op.f("ix_calls_kiosk_id"), "calls", ["kiosk_id"], unique=False)
    op.create_index(
        "ix_calls_open",
        "calls",
        ["unit_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_calls_unit_id_started_at"), "calls", ["unit_id", "started_at"], unique=False
    )
    op.create_index(
        "uq_calls_open_kiosk_id",
        "calls",
        ["kiosk_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_calls_open_kiosk_id", table_name="calls", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_index(op.f("ix_calls_unit_id_started_at"), table_name="calls")
    op.drop_index("ix_calls_open", table_name="calls", postgresql_where=sa.text("ended_at IS NULL"))
    op.drop_index(op.f("ix_calls_kiosk_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_index(op.f("ix_memberships_unit_id"), table_name="memberships")
    op.drop_index(
        op.f("ix_memberships_invitation_due_at"),
        table_name="memberships",
        postgresql_where=sa.text("invitation_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_memberships_building_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_kiosks_entry_point_id"), table_name="kiosks")
    op.drop_index(op.f("ix_kiosks_building_id"), table_name="kiosks")
    op.drop_table("kiosks")
    op.drop_table("keypad_states")
    op.drop_index(op.f("ix_device_tokens_voip_token"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_token"), table_name="device_tokens")
    op.drop_index(
        "ix_device_tokens_held",
        table_name="device_tokens",
        postgresql_where=sa.text("held_arrival_count > 0"),
    )
    op.drop_table("device_tokens")
    op.drop_index(
        op.f("ix_access_code_entry_points_entry_point_id"), table_name="access_code_entry_points"
    )
    op.drop_table("access_code_entry_points")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_unlock_events_unit_id_at_id"), table_name="unlock_events")
    op.drop_index(
        op.f("ix_unlock_events_pending_until"),
        table_name="unlock_events",
        postgresql_where=sa.text("pending_until IS NOT NULL"),
    )
    op.drop_index(op.f("ix_unlock_events_entry_point_id_at_id"), table_name="unlock_events")
    op.drop_index(op.f("ix_unlock_events_code_id"), table_name="unlock_events")
    op.drop_index(op.f("ix_unlock_events_building_id_at_id"), table_name="unlock_events")
    op.drop_index(
        op.f("ix_unlock_events_actor_user_id_building_id_at_id"), table_name="unlock_events"
    )
    op.drop_table("unlock_events")
    op.drop_index("uq_units_building_id_label", table_name="units")
    op.drop_table("units")
    op.drop_index(op.f("ix_entry_points_building_id"), table_name="entry_points")
    op.drop_table("entry_points")
    op.drop_index(
        "ix_alerts_snapshots",
        table_name="alerts",
        postgresql_where=sa.text("snapshot_key IS NOT NULL"),
    )
    op.drop_index(
        "ix_alerts_open_anomalies",
        table_name="alerts",
        postgresql_where=sa.text("type = 'anomaly' AND state = 'open'"),
    )
    op.drop_index(op.f("ix_alerts_building_id_at"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_audience_id_audience_created_at"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_audience_id_audience_at_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_table("alert_read_markers")
    op.drop_index(
        op.f("ix_access_codes_created_by_building_id_created_at_id"), table_name="access_codes"
    )
    op.drop_index(op.f("ix_access_codes_building_id_valid_until"), table_name="access_codes")
    op.drop_index(op.f("ix_access_codes_building_id_code_hash"), table_name="access_codes")
    op.drop_table("access_codes")
    op.drop_table("users")
    op.drop_table("sign_in_challenges")
    op.drop_table("buildings")
