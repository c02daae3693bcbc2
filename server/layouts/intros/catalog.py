"""Each intro: how the nodes of each role enter, and the overlay that plays above them."""

from collections.abc import Callable
from dataclasses import dataclass, replace

from layouts.definitions import IntroId, Layout, Orientation, Palette
from layouts.intros import overlays
from layouts.nodes import Animation, Keyframe, Node, NodeRole

CENTER = (0.5, 0.5)
FADE = (Keyframe(0, opacity=0), Keyframe(1))
RISE = (Keyframe(0, opacity=0, y=0.35), Keyframe(1))
SETTLE = (Keyframe(0, opacity=0, scale_x=1.08, scale_y=1.08), Keyframe(1))
GROW = (Keyframe(0, opacity=0, scale_x=0.2, scale_y=0.2, rotation=-14), Keyframe(0.7, rotation=1.5), Keyframe(1))
BLOOM = (Keyframe(0, opacity=0, scale_x=0.55, scale_y=0.55, rotation=-28), Keyframe(1))
DROP = (Keyframe(0, opacity=0, y=-1.1), Keyframe(0.55, y=0.05), Keyframe(0.8, y=-0.03), Keyframe(1))
WRITE = (Keyframe(0, reveal=0), Keyframe(1, reveal=1))


@dataclass(frozen=True)
class Entrance:
    """The nodes of a role start one after another, from `delay` to `delay + spread` milliseconds."""

    keyframes: tuple[Keyframe, ...]
    delay: int
    duration: int
    spread: int = 0
    starts_from_edge: bool = False


@dataclass(frozen=True)
class Intro:
    entrances: dict[NodeRole, Entrance]
    build_overlay: Callable[[Palette, Orientation], list[Node]] | None = None


def create_text_entrances(delay: int) -> dict[NodeRole, Entrance]:
    return {"names": Entrance(RISE, delay, 700, 350), "caption": Entrance(RISE, delay + 400, 600, 300)}


BACKDROP: dict[NodeRole, Entrance] = {
    "pattern": Entrance(FADE, 0, 900),
    "panel": Entrance(FADE, 200, 900),
    "photo": Entrance(SETTLE, 0, 1200),
}

INTROS: dict[IntroId, Intro] = {
    "branches": Intro(
        {**BACKDROP, "ornament": Entrance(GROW, 0, 1700, 600, starts_from_edge=True), **create_text_entrances(600)}
    ),
    "bloom": Intro({**BACKDROP, "ornament": Entrance(BLOOM, 0, 1500, 700), **create_text_entrances(700)}),
    "banners": Intro(
        {
            **BACKDROP,
            "pattern": Entrance(DROP, 0, 1300, 500),
            "ornament": Entrance(DROP, 100, 1300, 600),
            **create_text_entrances(800),
        }
    ),
    "handwriting": Intro(
        {
            **BACKDROP,
            "ornament": Entrance(FADE, 0, 1000, 500),
            "names": Entrance(WRITE, 200, 800, 1100),
            "caption": Entrance(FADE, 1800, 600, 300),
        }
    ),
    "petals": Intro(
        {**BACKDROP, "ornament": Entrance(SETTLE, 0, 1200, 500), **create_text_entrances(600)}, overlays.build_petals
    ),
    "envelope": Intro(create_text_entrances(1150), overlays.build_envelope),
    "gates": Intro(create_text_entrances(750), overlays.build_gates),
    "curtain": Intro(create_text_entrances(750), overlays.build_curtain),
    "tiles": Intro(create_text_entrances(1000), overlays.build_tiles),
    "sunrise": Intro(create_text_entrances(1150), overlays.build_sunrise),
    "constellation": Intro(create_text_entrances(1400), overlays.build_constellation),
    "tide": Intro(create_text_entrances(800), overlays.build_tide),
}


def add_intro(layout: Layout, orientation: Orientation, nodes: list[Node]) -> list[Node]:
    """Return `nodes` with their entrances, followed by the intro's overlay."""
    intro = INTROS[layout.design.intro]
    animated_nodes = list(nodes)
    for role, entrance in intro.entrances.items():
        indexes = [index for index, node in enumerate(nodes) if node.role == role]
        for order, index in enumerate(indexes):
            node = nodes[index]
            delay = entrance.delay + entrance.spread * order // max(len(indexes) - 1, 1)
            origin = get_anchor_point(node) if entrance.starts_from_edge else CENTER
            animation = Animation(delay, entrance.duration, entrance.keyframes, origin)
            animated_nodes[index] = replace(node, animation=animation)
    return animated_nodes + (intro.build_overlay(layout.palette, orientation) if intro.build_overlay else [])


def get_anchor_point(node: Node) -> tuple[float, float]:
    """Return the edge or corner that `node` is anchored to. A rotated node must keep turning about its centre."""
    return CENTER if node.box.rotation else (node.box.x.fraction, node.box.y.fraction)


def get_intro_duration(nodes: list[Node]) -> int:
    return max((node.animation.delay + node.animation.duration for node in nodes if node.animation), default=0)
