from accounts.models import User
from content.services import create_tip, update_story
from guestbook.services import leave_message, set_message_approval
from music.services import create_track
from sites.models import Site

STORY_HTML = (
    "<p>A gente se conheceu no Carnaval de 2019, perdidos na mesma ladeira de Olinda, atrás do bloco errado.</p>"
    "<p>Sete anos, duas mudanças e uma vira-lata chamada <b>Paçoca</b> depois, voltamos à mesma ladeira para dizer "
    "sim. Queremos você lá com a gente.</p>"
)
TIPS = {
    "Traje": "<p><b>Esporte fino</b>, com tecidos leves. O chão é de pedra: prefira saltos grossos.</p>",
    "Onde ficar": "<p>No Sítio Histórico tudo fica perto.</p><ul><li>Rua do Amparo</li><li>Alto da Sé</li></ul>",
    "Como chegar": "<p>O aeroporto do Recife fica a 40 minutos. Haverá vans da igreja até a festa.</p>",
}
MESSAGES = [
    ("Vó Zefinha", "Que a casa de vocês tenha sempre café coado, rede na varanda e gente querida.", True),
    ("João Pedro", "Eu estava naquela ladeira e posso provar: foi amor à primeira sombrinha de frevo.", True),
    ("Bia e Rui", "Contando os dias! Já estamos ensaiando o passo para a festa.", True),
    ("Tia Lúcia", "Minha menina cresceu! Tomás, seja bem-vindo à família. Amo vocês.", False),
    ("Turma da faculdade", "Vamos todos, e vamos ser os últimos a sair da pista.", False),
]
TRACKS = [("Carinhoso", "Pixinguinha"), ("Anunciação", "Alceu Valença"), ("De Janeiro a Janeiro", "Roberta Campos")]


def seed_content(site: Site, owner: User) -> None:
    update_story(site=site, actor=owner, story_html=STORY_HTML)
    for title, body_html in TIPS.items():
        create_tip(site=site, actor=owner, title=title, body_html=body_html)
    for author, body, is_approved in MESSAGES:
        message = leave_message(site=site, author=author, body=body, client_address="127.0.0.1")
        if is_approved:
            set_message_approval(message=message, actor=owner, approved=True)
    for index, (title, artist) in enumerate(TRACKS):
        create_track(
            site=site, actor=owner, title=title, artist=artist, stream_url=f"https://example.com/track/{index}"
        )
