from collections.abc import Callable, Sequence

from sqlalchemy import Engine, event


def add_statement_listener(engine: Engine, callback: Callable[[str], None]) -> Callable[[], None]:
    """Call callback(statement) before each execution. Returns the function that removes it."""

    def handle_event(
        statement: str, parameters: Sequence[object], executemany: bool, **_: object
    ) -> None:
        for _index in range(len(parameters) if executemany else 1):
            callback(statement)

    event.listen(engine, "before_cursor_execute", handle_event, named=True)
    return lambda: event.remove(engine, "before_cursor_execute", handle_event)
