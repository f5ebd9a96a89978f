"""Local times as minutes after midnight."""

MIDNIGHT = 24 * 60


def parse_time(local_time: str) -> int:
    hour, minute = map(int, local_time.split(":"))
    return hour * 60 + minute


def format_time(minute: int) -> str:
    hour, minute = divmod(min(max(minute, 0), MIDNIGHT - 1), 60)
    return f"{hour:02}:{minute:02}"
