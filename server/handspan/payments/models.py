import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from handspan.clients.models import ClientOwned, build_client_index
from handspan.core.clock import get_now
from handspan.core.database import Base, Entity
from handspan.core.scope import TherapistOwned


class PaymentStatus(enum.StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"
    # A pending card payment that was replaced, or a recorded payment entered by mistake.
    CANCELLED = "cancelled"


# The statuses of a payment whose money was received, whether or not it was later returned.
RECEIVED_STATUSES = (PaymentStatus.PAID, PaymentStatus.REFUNDED)


class PaymentMethod(enum.StrEnum):
    CARD = "card"
    CASH = "cash"
    BANK_TRANSFER = "bank_transfer"
    CARD_READER = "card_reader"


METHOD_LABELS = {
    PaymentMethod.CARD: "Card",
    PaymentMethod.CASH: "Cash",
    PaymentMethod.BANK_TRANSFER: "Bank transfer",
    PaymentMethod.CARD_READER: "Card reader",
}


class Payment(ClientOwned, Entity):
    __tablename__ = "payments"
    __table_args__ = (
        build_client_index(),
        Index(None, "therapist_id", "paid_at"),
        Index(None, "therapist_id", "refunded_at"),
        UniqueConstraint("therapist_id", "receipt_number"),
        Index("ix_payments_chargeable", "created_at", postgresql_where=text("is_chargeable")),
        Index(
            "uq_payments_pending",
            "appointment_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    appointment_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), index=True
    )
    amount_pence: Mapped[int]
    currency: Mapped[str] = mapped_column(default="GBP")
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    processor_ref: Mapped[str | None] = mapped_column(unique=True)
    # True while the card sheet can still take money, which it may after a declined card.
    is_chargeable: Mapped[bool] = mapped_column(default=False)
    failure_reason: Mapped[str | None]
    receipt_number: Mapped[int | None]
    receipt_sent_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    paid_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]


class ReceiptCounter(TherapistOwned, Base):
    """The last receipt number. It is kept apart from payments, which a client's deletion erases."""

    __tablename__ = "receipt_counters"
    __table_args__ = (PrimaryKeyConstraint("therapist_id"),)

    last_number: Mapped[int]
