from dataclasses import dataclass, field

from tests.support.factory import ControllerLogin
from tests.support.socket_client import RecordingSocket
from tests.support.waiting import wait_until


@dataclass
class FakeController:
    """An online controller that acknowledges every command unless `is_silent`."""

    login: ControllerLogin
    socket: RecordingSocket
    is_silent: bool = False
    commands: list = field(default_factory=list)

    async def handle_command(self, command):
        self.commands.append(command)
        if not self.is_silent:
            payload = {"commandId": command["commandId"], "result": "opened"}
            await self.socket.client.emit("controller:acknowledge", payload)

    async def acknowledge_last_command(self, result="opened"):
        await wait_until(lambda: self.commands)
        payload = {"commandId": self.commands[-1]["commandId"], "result": result}
        await self.socket.request_data("controller:acknowledge", payload)

    async def send_heartbeat(self, door_position="closed"):
        payload = {"doorPosition": door_position}
        return await self.socket.request_data("controller:heartbeat", payload)


async def start_fake_controller(login, socket):
    controller = FakeController(login, socket)
    socket.client.on("controller:unlock", controller.handle_command)
    await controller.send_heartbeat()
    return controller


async def connect_fake_controller(factory, connect_socket, entry_point):
    """Enrol a controller for `entry_point` and bring it online."""
    login = await factory.enrol_controller(entry_point)
    return await start_fake_controller(login, await connect_socket(login))
