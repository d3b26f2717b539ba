"""The demo songs and setlists. Each song is in the public domain; its chart is in demo_charts/."""

from dataclasses import dataclass, field
from pathlib import Path

CHART_DIRECTORY = Path(__file__).parent / "demo_charts"


@dataclass(frozen=True)
class DemoSong:
    title: str
    # The sounding key, which differs from the written chords if the chart has a capo.
    key: str
    tempo: int
    time_signature: str
    duration_seconds: int
    tags: list[str]
    folder_name: str | None = None
    artist: str = "Traditional"

    def read_chart(self) -> str:
        file_name = f"{self.title.lower().replace(' ', '-')}.cho"
        return (CHART_DIRECTORY / file_name).read_text(encoding="utf-8").rstrip()


@dataclass(frozen=True)
class DemoSetlist:
    name: str
    days_from_today: int
    titles: list[str]
    key_by_title: dict[str, str] = field(default_factory=dict)
    note_by_title: dict[str, str] = field(default_factory=dict)


# A parent precedes its children.
PARENT_NAME_BY_FOLDER_NAME = {"Folk": None, "Sea songs": "Folk", "Hymns and spirituals": None}

PERSONAL_SONGS = [
    DemoSong("Auld Lang Syne", "F", 84, "4/4", 210, ["folk", "closer"], "Folk", "Robert Burns"),
    DemoSong("Be Thou My Vision", "Eb", 92, "3/4", 180, ["hymn"], "Hymns and spirituals"),
    DemoSong("Danny Boy", "C", 60, "4/4", 240, ["ballad", "slow"], "Folk", "Frederic Weatherly"),
    DemoSong("Drunken Sailor", "Dm", 112, "2/4", 150, ["shanty", "upbeat"], "Sea songs"),
    DemoSong("Red River Valley", "G", 108, "4/4", 200, ["folk"], "Folk"),
    DemoSong("Scarborough Fair", "Em", 112, "3/4", 190, ["folk"], "Folk"),
    DemoSong("Shenandoah", "D", 58, "4/4", 200, ["ballad", "slow"], "Sea songs"),
    DemoSong("Swing Low Sweet Chariot", "E", 76, "4/4", 210, ["gospel"], "Hymns and spirituals"),
]

BAND_SONGS = [
    DemoSong("Amazing Grace", "G", 80, "3/4", 200, ["hymn"], artist="John Newton"),
    DemoSong("Down by the Riverside", "G", 160, "4/4", 180, ["gospel", "upbeat"]),
    DemoSong("The Water Is Wide", "D", 68, "4/4", 240, ["ballad", "folk"]),
    DemoSong("Wayfaring Stranger", "Bm", 72, "4/4", 250, ["folk", "slow"]),
    DemoSong("When the Saints Go Marching In", "F", 184, "4/4", 170, ["gospel", "closer"]),
]

PERSONAL_SETLISTS = [
    DemoSetlist(
        "Open mic",
        days_from_today=12,
        titles=["Scarborough Fair", "Shenandoah", "Danny Boy", "Drunken Sailor"],
        key_by_title={"Danny Boy": "D"},
        note_by_title={"Drunken Sailor": "Speed up each verse"},
    ),
    DemoSetlist(
        "House concert",
        days_from_today=-9,
        titles=[
            "Red River Valley",
            "Be Thou My Vision",
            "Swing Low Sweet Chariot",
            "Auld Lang Syne",
        ],
    ),
]

BAND_SETLIST = DemoSetlist(
    "Farmers' market",
    days_from_today=5,
    titles=[
        "Down by the Riverside",
        "Wayfaring Stranger",
        "The Water Is Wide",
        "Amazing Grace",
        "When the Saints Go Marching In",
    ],
    key_by_title={"Amazing Grace": "A"},
    note_by_title={"Amazing Grace": "First verse a cappella"},
)
