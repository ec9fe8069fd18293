"""Update array indexes at once"""

from alembic import op

revision = "0003"
down_revision = "0002"

INDEX_NAMES = ("ix_documents_intervention_ids", "ix_interventions_assignee_ids")


def upgrade() -> None:
    for index_name in INDEX_NAMES:
        op.execute(f"ALTER INDEX {index_name} SET (fastupdate = off)")
        op.execute(f"SELECT gin_clean_pending_list('{index_name}')")


def downgrade() -> None:
    for index_name in INDEX_NAMES:
        op.execute(f"ALTER INDEX {index_name} RESET (fastupdate)")
