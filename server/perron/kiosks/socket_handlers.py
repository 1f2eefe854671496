from perron.realtime.socket_router import SocketRouter

socket_router = SocketRouter()
