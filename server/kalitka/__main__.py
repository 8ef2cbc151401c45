from kalitka.cli import cli

cli()
