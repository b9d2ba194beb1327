import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from handspan.clients.models import ClientOwned
from handspan.core.clock import get_now
from handspan.core.database import Entity


class PaymentStatus(enum.StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"
    # A pending card payment that was replaced, or a recorded payment entered by mistake.
    CANCELLED = "cancelled"


class PaymentMethod(enum.StrEnum):
    CARD = "card"
    CASH = "cash"
    BANK_TRANSFER = "bank_transfer"
    CARD_READER = "card_reader"


class Payment(ClientOwned, Entity):
    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "therapist_id", "paid_at"),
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
    failure_reason: Mapped[str | None]
    receipt_number: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    paid_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
