"""Keeps the rate limits' counters in this process, for a server without Redis."""

import time
from dataclasses import dataclass

from limits.storage import Storage

PURGE_INTERVAL_SECONDS = 60


@dataclass
class Window:
    hit_count: int
    expires_at: float


class ProcessStorage(Storage):
    """Fixed windows. The library's `memory://` scans every key up to 100 times a second.

    No method yields to another greenlet, so none needs a lock.
    """

    STORAGE_SCHEME = ["process"]  # noqa: RUF012

    def __init__(self, uri: str | None = None, **options: bool) -> None:
        super().__init__(uri, **options)
        self.windows: dict[str, Window] = {}
        self.purged_at = time.time()

    @property
    def base_exceptions(self) -> type[Exception]:
        return ValueError

    def find_window(self, key: str) -> Window | None:
        window = self.windows.get(key)
        return window if window and window.expires_at > time.time() else None

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        now = time.time()
        if now - self.purged_at >= PURGE_INTERVAL_SECONDS:
            self.purged_at = now
            self.windows = {
                name: window for name, window in self.windows.items() if window.expires_at > now
            }
        window = self.windows[key] = self.find_window(key) or Window(0, now + expiry)
        window.hit_count += amount
        return window.hit_count

    def get(self, key: str) -> int:
        window = self.find_window(key)
        return window.hit_count if window else 0

    def get_expiry(self, key: str) -> float:
        window = self.find_window(key)
        return window.expires_at if window else time.time()

    def check(self) -> bool:
        return True

    def reset(self) -> None:
        self.windows.clear()

    def clear(self, key: str) -> None:
        self.windows.pop(key, None)


STORAGE_URI = f"{ProcessStorage.STORAGE_SCHEME[0]}://"
