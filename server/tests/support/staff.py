import re

from kalitka.staff.logins import create_staff_member

AGENT_PASSWORD = "correct horse battery"


class StaffBrowser:
    """Submits forms as a browser does: with its cookie, and with the CSRF token of a page that it loaded."""

    def __init__(self, client):
        self.client = client

    async def get_csrf_token(self):
        page = await self.client.get("/staff/sign-in")
        return re.search(r'name="csrfToken" value="(\w+)"', page.text)[1]

    async def get_html(self, path, **options):
        return (await self.client.get(f"/staff{path}", **options)).raise_for_status().text

    async def submit_form(self, path, **fields):
        return await self.client.post(f"/staff{path}", data={"csrfToken": await self.get_csrf_token()} | fields)

    async def sign_in(self, login="olga", password=AGENT_PASSWORD):
        return await self.submit_form("/sign-in", login=login, password=password)

    async def is_signed_in(self):
        return (await self.client.get("/staff/chats")).status_code == 200


async def add_agent(context):
    async with context.create_session.begin() as session:
        await create_staff_member(session, "olga", "Olga", AGENT_PASSWORD)
