"""The model that each ID in a route's path refers to."""

from handspan.clients.models import Alert, Client
from handspan.intake.models import IntakeForm
from handspan.media.models import MediaFile
from handspan.payments.models import Payment
from handspan.scheduling.models import Appointment, BusyBlock, Location, Service
from handspan.soap_notes.models import SoapNote

MODELS_BY_PARAMETER = {
    "alert_id": Alert,
    "appointment_id": Appointment,
    "block_id": BusyBlock,
    "client_id": Client,
    "file_id": MediaFile,
    "form_id": IntakeForm,
    "location_id": Location,
    "note_id": SoapNote,
    "payment_id": Payment,
    "service_id": Service,
}
