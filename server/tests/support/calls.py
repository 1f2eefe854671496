from uuid import UUID, uuid4

from perron.models.call import Call

SIGNAL = {"publicKey": "cHVibGlj", "sequence": 0, "ciphertext": "Y2lwaGVydGV4dA=="}


def build_start_request(unit):
    return {
        "callId": str(uuid4()),
        "unitId": str(unit.id),
        "publicKey": "cHVibGlj",
        "signature": "c2lnbmF0dXJl",
    }


async def start_call(kiosk_socket, unit):
    """Ring `unit`, and return the `{callId}` payload that refers to the call."""
    kiosk_call = await kiosk_socket.request_data("call:start", build_start_request(unit))
    return {"callId": kiosk_call["callId"]}


async def load_call_row(factory, call):
    [row] = await factory.list_rows(Call, Call.id == UUID(call["callId"]))
    return row
