from sqlalchemy import make_url, text

from kalitka.database import create_engine


async def test_database_url_accepts_libpq_options(database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_engine(url.render_as_string(hide_password=False))

    async with engine.connect() as connection:
        value = await connection.scalar(text("SELECT 1"))
    await engine.dispose()

    assert value == 1
