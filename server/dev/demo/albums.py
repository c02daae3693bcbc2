from functools import partial

from accounts.models import User
from albums.models import AlbumStyle
from albums.services.albums import create_album, ensure_default_album
from albums.services.photos import add_photo
from dev.demo.pictures import draw_beach, draw_mountains, draw_street, render_picture
from sites.models import Site
from uploads.services.storing import store_image

LANDSCAPE, PORTRAIT = (960, 720), (640, 800)

SUNSET = partial(draw_beach, ("#5b4b8a", "#e5738a", "#ffc37a"), ("#e88f7a", "#4a4373"), "#2a2140", "#2a2140")
NOON = partial(draw_beach, ("#4aa8d8", "#b9e6ee", "#fdf3d8"), ("#1a9bb0", "#8fe0d0"), "#f3dfb4", "#1f4d46")
DAWN = partial(draw_beach, ("#9db7d5", "#f6cfc8", "#ffe9c4"), ("#c7b4c4", "#6f8fae"), "#3c4660", "#3c4660")
GOLDEN = partial(draw_beach, ("#d9633b", "#f5a04a", "#ffe08a"), ("#e8a24e", "#8a4332"), "#3a1d1c", "#3a1d1c")
MIST = partial(draw_mountains, ("#cfe3dc", "#fbf3dc"), ("#b3cbb9", "#86ab96", "#5a8873", "#3b6654", "#1c3a31"), 0)
NIGHT = partial(draw_mountains, ("#0d1533", "#5a5a9c"), ("#4b4f8c", "#383d75", "#2b3163", "#252b58", "#0a0e22"), 140)
DUNES = partial(draw_mountains, ("#f0a987", "#fde9c9"), ("#f2c08f", "#e5a06f", "#d07f56", "#b05f43", "#5c2c26"), 0)
DUSK = partial(draw_mountains, ("#8d7bb8", "#fbd0c4"), ("#d9a5bd", "#b284ad", "#876699", "#634e80", "#2b2447"), 30)
STREET = partial(draw_street, ("#6cb8e0", "#e6f4f1"))
EVENING_STREET = partial(draw_street, ("#7a6aa8", "#ffc79a"))

FAVORITES = [
    (SUNSET, LANDSCAPE, "O pôr do sol do pedido, em Carneiros"),
    (STREET, PORTRAIT, "A rua onde a gente se conheceu"),
    (MIST, LANDSCAPE, ""),
    (NOON, PORTRAIT, "Primeiras férias juntos"),
    (NIGHT, PORTRAIT, "Contando estrelas na Chapada"),
    (DUNES, LANDSCAPE, ""),
    (DAWN, LANDSCAPE, "Valeu acordar às cinco"),
    (DUSK, PORTRAIT, ""),
    (EVENING_STREET, LANDSCAPE, "São João em Olinda"),
    (GOLDEN, LANDSCAPE, ""),
]
OUR_STORY = [
    (STREET, LANDSCAPE, "Fevereiro de 2019. Um bloco, uma ladeira e um guarda-chuva dividido."),
    (DUSK, PORTRAIT, "A primeira trilha. Ele jurou que sabia o caminho."),
    (GOLDEN, LANDSCAPE, "E então ela disse sim."),
]
TRIPS = [(NOON, LANDSCAPE, "Noronha"), (DUNES, PORTRAIT, "Lençóis"), (NIGHT, LANDSCAPE, "Atacama")]


def seed_albums(site: Site, owner: User) -> None:
    albums = [
        (ensure_default_album(site=site), FAVORITES),
        (
            create_album(site=site, actor=owner, fields={"title": "Como tudo começou", "style": AlbumStyle.STORY}),
            OUR_STORY,
        ),
        (create_album(site=site, actor=owner, fields={"title": "Viagens", "style": AlbumStyle.GRID}), TRIPS),
    ]
    for album, pictures in albums:
        for seed, (scene, size, caption) in enumerate(pictures):
            image = store_image(site=site, image=render_picture(scene, *size, seed))
            add_photo(album=album, actor=owner, media_id=image.id, fields={"caption": caption})
