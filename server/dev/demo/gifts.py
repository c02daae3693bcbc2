from accounts.models import User
from gifts.services import create_gift_item
from sites.models import Site

# (catalog_id, title, unit_price_cents, shares)
DEMO_ITEMS = [
    ("beachfront-bungalow", "Noites em Noronha", 20000, 10),
    ("candlelit-dinner", "Jantar a dois", 38000, 1),
    ("flights-to-our-honeymoon", "Passagens", 15000, 20),
    ("sofa", "Sofá da sala", 25000, 12),
    ("scuba-dive", "Mergulho na Baía do Sancho", 18000, 4),
    ("boat-trip", "Passeio de barco ao pôr do sol", 12000, 5),
    ("cookware-set", "Panelas de ferro", 16000, 5),
    ("wine-glasses", "Taças de cristal", 24000, 1),
    ("espresso-machine", "Cafeteira expresso", 19000, 5),
    ("double-hammock", "Rede para a varanda", 29000, 1),
    ("dog-bed", "Caminha nova para a Paçoca", 18990, 1),
    ("fee-for-the-bouquet-to-land-in-your-hands", "Taxa para o buquê cair na sua mão", 15000, 3),
    ("pizza-for-when-nobody-wants-to-cook", "Pizza para quando ninguém quiser cozinhar", 8990, 12),
    ("sea-turtle-protection", "Proteção das tartarugas marinhas", 5000, 30),
]


def seed_gifts(site: Site, owner: User) -> None:
    for catalog_id, title, unit_price_cents, shares in DEMO_ITEMS:
        fields = {"catalog_id": catalog_id, "title": title, "unit_price_cents": unit_price_cents, "shares": shares}
        create_gift_item(site=site, actor=owner, fields=fields)
