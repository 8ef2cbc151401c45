from kalitka.realtime.hub import MAX_QUEUED_EVENT_COUNT, READY_MESSAGE, EventQueue


def test_overflow_replaces_the_backlog_with_a_ready_event():
    queue = EventQueue()
    for _ in range(MAX_QUEUED_EVENT_COUNT):
        queue.put_event("old")

    queue.put_event("new")

    assert [queue.get_nowait() for _ in range(queue.qsize())] == [READY_MESSAGE, "new"]
