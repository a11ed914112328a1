"""Publish/subscribe between committed transactions and open event streams."""

import asyncio
from abc import ABC, abstractmethod
from collections.abc import Iterable, Iterator, Set
from contextlib import AbstractAsyncContextManager, contextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


class Subscription:
    """Coalesces notifications, so that a slow consumer uses constant memory."""

    def __init__(self) -> None:
        self._event = asyncio.Event()
        self._topics: set[UUID] = set()

    def notify(self, topics: Iterable[UUID] = ()) -> None:
        self._topics.update(topics)
        self._event.set()

    async def receive_topics(self) -> set[UUID]:
        """Wait for a notification and return the topics published since the previous call."""
        await self._event.wait()
        self._event.clear()
        topics, self._topics = self._topics, set()
        return topics


class ChangeBroker(ABC):
    """Holds this process's subscriptions. A subclass provides the transport."""

    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @abstractmethod
    async def publish(self, session: AsyncSession, topics: Set[UUID]) -> None:
        """Deliver `topics` to the subscribers if and when `session` commits."""

    @abstractmethod
    def listen(self) -> AbstractAsyncContextManager[None]:
        """Receive published topics for the duration of the context."""

    @contextmanager
    def subscribe(self, topics: Set[UUID]) -> Iterator[Subscription]:
        subscription = Subscription()
        for topic in topics:
            self._subscriptions.setdefault(topic, set()).add(subscription)
        try:
            yield subscription
        finally:
            for topic in topics:
                self._subscriptions[topic].remove(subscription)
                if not self._subscriptions[topic]:
                    del self._subscriptions[topic]

    def notify_subscribers(self, topics: Iterable[UUID]) -> None:
        for topic in topics:
            for subscription in self._subscriptions.get(topic, ()):
                subscription.notify([topic])

    def notify_all_subscribers(self) -> None:
        """Deliver every subscribed topic, for use after notifications may have been lost."""
        self.notify_subscribers(self._subscriptions)
