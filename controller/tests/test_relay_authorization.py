"""A property test of the first guarantee, against an independent model of authorization."""

from hypothesis import given, seed, settings
from hypothesis import strategies as st

CODE = "004217"
SENSOR_NAMES = ["door_contact", "request_to_exit", "presence", "passage"]
DURATIONS_MS = st.sampled_from([0, 50, 1000, 3000, 4999, 5000, 7999, 8000, 15_000])

EVENTS = st.one_of(
    st.tuples(st.just("issue_command")),
    st.tuples(st.just("deliver_command"), st.integers(1, 3)),
    st.tuples(st.just("advance_time"), DURATIONS_MS),
    st.tuples(st.just("synchronize_clock"), DURATIONS_MS),
    st.tuples(st.just("set_sensor"), st.sampled_from(SENSOR_NAMES), st.booleans()),
    st.tuples(st.just("replace_cache"), st.booleans()),
    st.tuples(st.just("enter_code"), st.sampled_from([CODE, "999999"])),
    st.tuples(st.just("restart_process"), st.booleans()),
)


class AuthorizationModel:
    """Applies each event to the door, and tracks until when the relay may be on."""

    def __init__(self, harness):
        self.harness = harness
        self.authorized_until_ms = 0
        self.issued_commands = [harness.build_command() for _ in range(3)]
        self.delivered_ids = set()
        self.advance_time = harness.advance_time
        self.synchronize_clock = harness.synchronize_clock
        self.set_sensor = harness.set_sensor
        self.replace_cache(is_allowed=True)

    def issue_command(self):
        self.issued_commands.append(self.harness.build_command())

    def deliver_command(self, offset_from_end):
        command = self.issued_commands[-offset_from_end]
        now_ms = self.harness.server_time_ms
        if command.command_id not in self.delivered_ids and now_ms < command.deadline_ms:
            self.authorized_until_ms = now_ms + 5000
        self.delivered_ids.add(command.command_id)
        self.harness.deliver_command(command)

    def replace_cache(self, is_allowed):
        self.code_valid_until_ms = self.harness.server_time_ms + 20_000 if is_allowed else 0
        cache = self.harness.build_cache(CODE, valid_until_ms=self.code_valid_until_ms)
        self.harness.door.offline_codes.replace_cache(cache if is_allowed else None)

    def enter_code(self, code):
        now_ms = self.harness.server_time_ms
        if code == CODE and now_ms < self.code_valid_until_ms:
            self.authorized_until_ms = now_ms + 5000
            self.code_valid_until_ms = 0
        self.harness.door.enter_offline_code(code)

    def restart_process(self, is_reboot):
        self.authorized_until_ms = 0
        if is_reboot:
            self.harness.reboot()
        else:
            self.harness.restart()


@seed(6)
@settings(max_examples=100, deadline=None, database=None)
@given(events=st.lists(EVENTS, min_size=20, max_size=60))
def test_relay_is_never_on_without_a_current_authorization(open_harness, events):
    with open_harness() as harness:
        model = AuthorizationModel(harness)

        for method_name, *arguments in events:
            getattr(model, method_name)(*arguments)

            assert not harness.is_relay_on or harness.server_time_ms < model.authorized_until_ms
