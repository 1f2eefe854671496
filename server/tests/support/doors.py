from contextlib import closing

from dev.door_simulator.simulated_door import SimulatedDoor
from perron_controller.database import open_database, read_document
from perron_controller.offline_codes import CACHE_DOCUMENT
from perron_controller.protocol import CodeCache
from tests.support.waiting import wait_until


class InspectableDoor(SimulatedDoor):
    """The real controller program, with access to what it has stored."""

    def read_cache(self):
        with closing(open_database(self.config.database_path)) as database:
            return read_document(database, CACHE_DOCUMENT, CodeCache)

    def count_journal_entries(self):
        with closing(open_database(self.config.database_path)) as database:
            return database.execute("SELECT count(*) FROM journal").fetchone()[0]

    def list_remaining_uses(self):
        cache = self.read_cache()
        return cache and [cached_code.remaining_uses for cached_code in cache.codes]

    async def drop_connection(self):
        self.link.outage.set_active(True)
        await wait_until(lambda: not self.is_online)

    async def restore_connection(self):
        """Reconnect, and wait until the server has stored the whole journal."""
        self.link.outage.set_active(False)
        await wait_until(lambda: self.is_online and self.count_journal_entries() == 0)
