from flask import Blueprint

# The package has no routes; the blueprint puts its templates on the search path.
BLUEPRINTS = [Blueprint("appointment_mail", __name__, template_folder="templates")]
