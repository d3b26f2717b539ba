from standlight.mail.mailer import Mail


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}", flush=True)
