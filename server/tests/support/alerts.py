from io import BytesIO

from PIL import Image

from perron.alerts.service import raise_anomaly_alert, raise_arrival_alert
from perron.models.access_code import AccessCode
from perron.models.alert import Alert, AnomalyKind


async def get_latest_alert(factory):
    return max(await factory.list_rows(Alert), key=lambda alert: alert.created_at)


async def create_anomaly(factory, entry_point, kind=AnomalyKind.FORCED_OPEN, **options):
    async with factory.context.begin() as transaction:
        await raise_anomaly_alert(transaction, entry_point, kind, **options)
    return await get_latest_alert(factory)


async def create_code_arrival(factory, entry_point, owner, **options):
    access_code = AccessCode(label="Sofa delivery", created_by=owner.user.id)
    unit_id = owner.unit.id if owner.unit else None
    async with factory.context.begin() as transaction:
        await raise_arrival_alert(transaction, entry_point, access_code, unit_id, **options)
    return await get_latest_alert(factory)


def get_alert_path(alert):
    return f"/buildings/{alert.building_id}/alerts/{alert.id}"


def encode_image(size=(64, 48), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "navy").save(output, image_format, **options)
    return output.getvalue()


async def upload_snapshot(client, kiosk, alert, content=None):
    file = ("snapshot.jpg", encode_image() if content is None else content, "image/jpeg")
    return await client.post(
        f"/kiosk/alerts/{alert.id}/snapshot", headers=kiosk.headers, files={"file": file}
    )
