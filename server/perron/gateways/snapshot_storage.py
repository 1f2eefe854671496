"""Snapshot files in a directory (`file://`) or in S3-compatible storage (`s3://`)."""

from contextlib import suppress
from datetime import datetime
from urllib.parse import urlsplit

from obstore.exceptions import BaseError
from obstore.store import LocalStore, ObjectStore, from_url

from perron.core.errors import NotFoundError, ServiceUnavailableError


class SnapshotStorage:
    def __init__(self, storage_url: str) -> None:
        self._store: ObjectStore = (
            LocalStore.from_url(storage_url, mkdir=True)
            if urlsplit(storage_url).scheme == "file"
            else from_url(storage_url)
        )

    async def write_file(self, key: str, content: bytes) -> None:
        try:
            await self._store.put_async(key, content)
        except BaseError as error:
            raise ServiceUnavailableError("Snapshot storage is unavailable") from error

    async def read_file(self, key: str) -> bytes:
        try:
            result = await self._store.get_async(key)
            return bytes(await result.bytes_async())
        except FileNotFoundError as error:
            raise NotFoundError(f"Snapshot {key} not found") from error
        except BaseError as error:
            raise ServiceUnavailableError("Snapshot storage is unavailable") from error

    async def delete_file(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await self._store.delete_async(key)

    async def list_keys(self, written_before: datetime) -> list[str]:
        return [
            file["path"]
            async for files in self._store.list()
            for file in files
            if file["last_modified"] < written_before
        ]
