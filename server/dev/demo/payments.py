"""Paid gifts, a sent payout, and work for the finance queue."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from accounts.models import User
from core.models import update_instance
from dev.demo.support import FINANCE_EMAIL
from notifications.models import OutboxEmail
from payments.models import GiftPayment, PaymentMethod, Receipt
from payments.services.checkout import create_payment
from payments.services.receipts import receive_payment
from payments.services.refunds import request_refund
from payouts.models import BankAccount
from payouts.services.payouts import mark_payout_sent, request_payout
from sites.models import Site

CARD, PIX = PaymentMethod.CARD, PaymentMethod.BANK_TRANSFER

# (age in days, giver, item title, shares, method, note)
Gift = tuple[int, str, str, int, PaymentMethod, str]
EARLY_GIFTS: list[Gift] = [
    (34, "Conceição Araújo", "Jantar a dois", 1, PIX, "Que nunca falte assunto à mesa. Amo vocês!"),
    (31, "Tio Beto e tia Célia", "Passagens", 6, CARD, "Boa viagem, meus queridos. Mandem fotos!"),
    (27, "Marta Siqueira", "Sofá da sala", 2, PIX, ""),
]
LATER_GIFTS: list[Gift] = [
    (16, "João Pedro Lins", "Noites em Noronha", 3, CARD, "Da república para Noronha: que evolução, Tomás!"),
    (12, "Helena Albuquerque", "Taças de cristal", 1, PIX, "Para brindar cada aniversário de casamento."),
]
RECENT_GIFTS: list[Gift] = [
    (8, "Rafael Moura", "Taxa para o buquê cair na sua mão", 1, PIX, "É para a Júlia. Mira bem, Marina."),
    (6, "Família Cavalcanti", "Passagens", 7, CARD, "Com todo o nosso carinho."),
    (4, "Teresa Barros", "Sofá da sala", 4, PIX, ""),
    (2, "Turma do escritório", "Cafeteira expresso", 3, PIX, "Para o café de casa ser melhor que o nosso."),
    (1, "Bruno e Carla", "Pizza para quando ninguém quiser cozinhar", 2, CARD, "Meia calabresa, meia felicidade."),
]
REFUNDED_GIFT: Gift = (3, "Otávio Nunes", "Panelas de ferro", 1, CARD, "")
UNCONFIRMED_GIFTS: list[Gift] = [
    (0, "Lúcia Ferraz", "Mergulho na Baía do Sancho", 2, PIX, "Aproveitem o mar por mim!"),
    (0, "André Pacheco", "Rede para a varanda", 1, PIX, ""),
]


def seed_payments(site: Site, owner: User) -> None:
    started_at = timezone.now()
    BankAccount.objects.create(
        site=site,
        country_code="BR",
        holder=owner.name,
        tax_id="52998224725",
        bank="Banco do Brasil",
        branch="3250",
        account="1048275",
        hold_until=started_at,
    )
    for gift in EARLY_GIFTS:
        update_instance(pay_gift(site, gift), {"is_thanked": True})
    sent_payout = request_payout(site=site, actor=owner)
    mark_payout_sent(payout=sent_payout, actor=User.objects.get(email=FINANCE_EMAIL))
    update_instance(
        sent_payout, {"created_at": started_at - timedelta(days=25), "finished_at": started_at - timedelta(days=24)}
    )

    for gift in LATER_GIFTS:
        pay_gift(site, gift)
    update_instance(request_payout(site=site, actor=owner), {"created_at": started_at - timedelta(days=9)})

    for gift in RECENT_GIFTS:
        pay_gift(site, gift)
    request_refund(payment=pay_gift(site, REFUNDED_GIFT), actor=owner)
    transfers = [start_payment(site, gift) for gift in UNCONFIRMED_GIFTS]
    receive_amount(transfers[-1], 2900)
    OutboxEmail.objects.filter(created_at__gte=started_at).delete()


def start_payment(site: Site, gift: Gift) -> GiftPayment:
    _, giver_name, title, shares_bought, payment_method, note = gift
    return create_payment(
        site=site,
        client_address="demo",
        gift_item_id=site.gift_items.get(title=title).id,
        shares_bought=shares_bought,
        giver_name=giver_name,
        payment_method=payment_method,
        note=note,
    )


def pay_gift(site: Site, gift: Gift) -> GiftPayment:
    payment = start_payment(site, gift)
    receive_amount(payment, payment.amount_cents)
    paid_at = timezone.now() - timedelta(days=gift[0])
    update_instance(payment, {"created_at": paid_at, "paid_at": paid_at})
    return payment


def receive_amount(payment: GiftPayment, amount_cents: int) -> Receipt:
    return receive_payment(
        payment=payment, transaction_id=uuid4().hex, amount_cents=amount_cents, currency_code=payment.currency_code
    )
