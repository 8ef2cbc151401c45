from kalitka.feature import Feature, Job
from kalitka.invoices import operator_router as invoice_operations
from kalitka.invoices.commands import import_invoices
from kalitka.invoices.router import router as invoices_router
from kalitka.payments.jobs import WORK_QUEUES
from kalitka.payments.operator_router import operator_router
from kalitka.payments.public_router import public_router
from kalitka.payments.router import router

payments_feature = Feature(
    routers=[invoices_router, router],
    operator_routers=[invoice_operations.operator_router, operator_router],
    public_routers=[public_router],
    jobs=[Job(queue.process_due_rows, interval_seconds=5) for queue in WORK_QUEUES],
    max_body_bytes_by_path={"/operator/invoices/import": invoice_operations.MAX_REGISTRY_BYTES},
    import_commands={"invoices": import_invoices},
)
