from datetime import timedelta

from app.config import Settings
from app.mail.smtp import send_mail

BODY_TEMPLATE = """\
Enter this code in Snipfold to connect your drive:

{code}

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


async def send_sign_in_code(settings: Settings, email: str, code: str, lifetime: timedelta) -> None:
    body = BODY_TEMPLATE.format(code=code, minutes=lifetime // timedelta(minutes=1))
    await send_mail(settings, email, f"{code} is your Snipfold sign-in code", body)
