import random
from datetime import datetime, timedelta

from django.utils import timezone

from accounts.models import User
from core.text import fold_text
from guests.models import Guest, RsvpRecord, RsvpSource
from guests.seats import derive_answer_fields, merge_seat_answers
from guests.services.guests import build_guest, generate_unused_codes
from invitations.models import Channel, Delivery, DeliveryStatus, MessageKind
from sites.models import Site

INVITATION_COUNT = 140
UNINVITED_COUNT = 18
DEMO_INVITE_CODE = "MT2DEM"
FIRST_NAMES = [
    "Adriana", "Alice", "Ângela", "Antônio", "Beatriz", "Bernardo", "Caio", "Camila", "Cecília", "Célia", "Davi",
    "Débora", "Eduardo", "Elisa", "Fábio", "Fernanda", "Gabriel", "Graça", "Heitor", "Helena", "Iara", "Ícaro",
    "João Pedro", "Juliana", "Laura", "Lúcia", "Marcelo", "Maria Clara", "Marta", "Natália", "Otávio", "Patrícia",
    "Rafael", "Renata", "Sérgio", "Sofia", "Teresa", "Thiago", "Vinícius", "Zeca",
]  # fmt: skip
SURNAMES = [
    "Albuquerque", "Amorim", "Barros", "Brandão", "Carneiro", "Cavalcanti", "Coutinho", "Falcão", "Freire", "Galvão",
    "Guerra", "Lins", "Macedo", "Maranhão", "Menezes", "Moura", "Nóbrega", "Pessoa", "Queiroz", "Siqueira", "Tavares",
    "Vasconcelos",
]  # fmt: skip
GROUP_WEIGHTS = {
    "Família da noiva": 5,
    "Família do noivo": 5,
    "Faculdade": 3,
    "Trabalho": 3,
    "Amigos": 4,
    "Padrinhos": 1,
}
DIETARY_NOTES = ["Vegetariana", "Sem glúten", "Alergia a camarão", "Sem lactose", "Vegano", *[""] * 45]
SOURCES = [*[RsvpSource.SITE] * 6, RsvpSource.APP, RsvpSource.PHONE]


def seed_guests(site: Site, owner: User) -> None:
    generator = random.Random(7)
    names = generator.sample([(first, last) for first in FIRST_NAMES for last in SURNAMES], INVITATION_COUNT - 1)
    guests = [
        build_demo_guest(site, generator, first_name, surname, invite_code)
        for (first_name, surname), invite_code in zip(names, generate_unused_codes(len(names)), strict=True)
    ]
    deliveries, records = [], []
    for guest in guests[UNINVITED_COUNT - 1 :]:
        guest.invited_at = timezone.now() - timedelta(days=generator.randint(12, 20), minutes=generator.randint(0, 600))
        deliveries.append(build_delivery(guest))
        if generator.random() < 0.76:
            records.append(answer_invitation(guest, generator, guest.invited_at))

    guests.append(
        build_guest(
            site=site,
            name="Conceição Araújo",
            group="Família da noiva",
            email="conceicao@example.com",
            phone="+5581998761234",
            seats=3,
            seat_names=["Conceição Araújo", "Rui Araújo"],
            invite_code=DEMO_INVITE_CODE,
        )
    )
    Guest.objects.bulk_create(guests)
    Delivery.objects.bulk_create(deliveries)
    RsvpRecord.objects.bulk_create(records)


def build_demo_guest(site: Site, generator: random.Random, first_name: str, surname: str, invite_code: str) -> Guest:
    name = f"{first_name} {surname}"
    seat_count = generator.choice([1, 1, 2, 2, 2, 3, 3, 4])
    companions = generator.sample([other for other in FIRST_NAMES if other != first_name], seat_count - 1)
    has_email = generator.random() < 0.45
    return build_guest(
        site=site,
        name=name,
        group=generator.choices(list(GROUP_WEIGHTS), list(GROUP_WEIGHTS.values()))[0],
        email=f"{fold_text(name).replace(' ', '.')}@example.com" if has_email else "",
        phone="" if has_email and generator.random() < 0.2 else f"+55819955501{generator.randint(0, 99):02}",
        seats=seat_count,
        seat_names=[name, *(f"{companion} {surname}" for companion in companions)],
        invite_code=invite_code,
    )


def build_delivery(guest: Guest) -> Delivery:
    return Delivery(
        site=guest.site,
        guest=guest,
        kind=MessageKind.INVITATION,
        channel=Channel.EMAIL if guest.email else Channel.WHATSAPP,
        status=DeliveryStatus.SENT,
        sent_at=guest.invited_at,
    )


def answer_invitation(guest: Guest, generator: random.Random, invited_at: datetime) -> RsvpRecord:
    is_coming = generator.random() < 0.87
    answers = [
        {
            "attending": is_coming and (index == 0 or generator.random() < 0.88),
            "dietary": generator.choice(DIETARY_NOTES),
        }
        for index in range(guest.seats)
    ]
    answer_fields = derive_answer_fields(merge_seat_answers(guest.seat_answers, answers))
    for field_name, value in answer_fields.items():
        setattr(guest, field_name, value)
    guest.rsvp_source = generator.choice(SOURCES)
    guest.answered_at = invited_at + timedelta(hours=generator.randint(1, 260))
    return RsvpRecord(guest=guest, source=guest.rsvp_source, created_at=guest.answered_at, **answer_fields)
