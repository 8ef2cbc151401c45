from kalitka.feature import Feature, Job
from kalitka.staff import chat_pages, commands, order_pages, outage_pages, sign_in_pages
from kalitka.staff.logins import delete_expired_staff_sessions

staff_feature = Feature(
    public_routers=[sign_in_pages.router, chat_pages.router, order_pages.router, outage_pages.router],
    jobs=[Job(delete_expired_staff_sessions, interval_seconds=3600)],
    commands={
        "create-staff": commands.create_staff_login,
        "reset-staff-password": commands.reset_staff_password,
        "delete-staff": commands.delete_staff_login,
        "list-staff": commands.list_staff_logins,
    },
)
