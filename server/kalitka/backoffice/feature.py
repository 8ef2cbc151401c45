from kalitka.backoffice.audit_router import router as audit_router
from kalitka.backoffice.keys import create_key, list_keys, revoke_key
from kalitka.backoffice.panel_check import check_panel
from kalitka.backoffice.provisioning.accounts_router import router as accounts_router
from kalitka.backoffice.provisioning.panel_import import run_panel_import
from kalitka.backoffice.provisioning.panels_router import router as panels_router
from kalitka.backoffice.provisioning.subscriber_import import run_subscriber_import
from kalitka.feature import Feature

backoffice_feature = Feature(
    operator_routers=[accounts_router, panels_router, audit_router],
    commands={"create-key": create_key, "list-keys": list_keys, "revoke-key": revoke_key, "check-panel": check_panel},
    import_commands={"panels": run_panel_import, "subscribers": run_subscriber_import},
)
