import socket

from dev.environment import LOOPBACK_ADDRESS


def find_free_port(socket_type: socket.SocketKind = socket.SOCK_STREAM) -> int:
    with socket.socket(type=socket_type) as probe:
        probe.bind((LOOPBACK_ADDRESS, 0))
        return int(probe.getsockname()[1])
