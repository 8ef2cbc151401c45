import httpx
from pydantic import FilePath
from pydantic_settings import BaseSettings


class TlsSettings(BaseSettings):
    # PEM files. Some banks use a root certificate that the default bundle lacks.
    ca_file: FilePath | None = None
    client_certificate_file: FilePath | None = None

    def create_http_client(self) -> httpx.AsyncClient:
        """Return a client without a timeout of its own: the caller sets one deadline for the whole request."""
        ssl_context = httpx.create_ssl_context()
        if self.ca_file:
            ssl_context.load_verify_locations(self.ca_file)
        if self.client_certificate_file:
            ssl_context.load_cert_chain(self.client_certificate_file)
        return httpx.AsyncClient(verify=ssl_context, timeout=None)
