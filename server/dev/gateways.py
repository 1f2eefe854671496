"""The production gateways, with the fake push sender handed in."""

from dataclasses import replace

from dev.fake_push_sender import FakePushSender
from perron.gateways import Gateways, create_gateways
from perron.settings import Settings


def create_development_gateways(settings: Settings) -> Gateways:
    return replace(create_gateways(settings), push=FakePushSender())
