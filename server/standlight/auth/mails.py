"""The texts of the account mails."""

from standlight.auth.challenges import CHALLENGE_LIFETIME_MINUTES, ChallengeSecrets
from standlight.mail.mailer import Mail

FOOTER = (
    f"It works once, for {CHALLENGE_LIFETIME_MINUTES} minutes.\n"
    "If you didn't ask for it, you can ignore this email.\n"
)


def compose_sign_in_mail(email: str, secrets: ChallengeSecrets, public_url: str) -> Mail:
    # Browsers do not send a URL's fragment, so the token reaches no access log.
    link = f"{public_url}/sign-in/link#{secrets.token}"
    text = (
        f"Open this link to sign in to Standlight:\n\n{link}\n\n"
        f"Or type this code in the app: {secrets.code}\n\n{FOOTER}"
    )
    return Mail(email, "Sign in to Standlight", text)


def compose_password_mail(email: str, secrets: ChallengeSecrets) -> Mail:
    text = f"To set your password, type this code in the app: {secrets.code}\n\n{FOOTER}"
    return Mail(email, "Set your Standlight password", text)
