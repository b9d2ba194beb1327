import random
import re
from datetime import date, timedelta

from handspan.clients.editing import add_client
from handspan.clients.matching import find_clients_by_name, normalize_name
from handspan.clients.models import Client
from handspan.clients.schemas import NewClient
from handspan.core.clock import get_now

CLIENT_NAMES = (
    "Priya Nair", "Tom Whitfield", "Siobhán O’Neill", "Adaeze Okafor", "Alistair MacLeod",
    "Anna Kowalska", "Ben Hartley", "Bethan Pritchard", "Bilal Shah", "Bryony Tate",
    "Callum Reid", "Charlotte Finch", "Colin Ellwood", "Daniel Osei", "Eleanor Vance",
    "Farah Malik", "Fiona Drummond", "Gareth Bowen", "Grace Lin", "Hannah Brooks",
    "Harvey Stone", "Imogen Clarke", "Jack Pemberton", "Jasmine Kaur", "Kwame Boateng",
    "Laura Benedetti", "Lewis Hart", "Margaret Ellwood", "Megan Rhys", "Nadia Haddad",
    "Oliver Grant", "Patrick Doyle", "Rachel Goldberg", "Rohan Mehta", "Rosie Fairweather",
    "Stephen Achebe", "Tessa Lindqvist", "Victor Moreau", "William Ashworth", "Zoë Brontë",
)  # fmt: skip
ARCHIVED_CLIENT_NAMES = CLIENT_NAMES[36:38]
_STREETS = ("Camden Road", "Lyncombe Hill", "Bloomfield Avenue", "Prior Park Road", "Mill Lane")
_PREFERENCES = ("Firm pressure, quiet room", "Medium pressure, unscented oil", None)


def seed_clients() -> None:
    generator = random.Random(1)
    for index, name in enumerate(CLIENT_NAMES):
        mailbox_name = re.sub(r"[^a-z.]", "", normalize_name(name).replace(" ", "."))
        client = add_client(
            NewClient(
                name=name,
                email=f"{mailbox_name}@example.com",
                phone=f"+4477009002{index:02}",
                dob=date(1955, 1, 1) + timedelta(days=generator.randrange(45 * 365)),
                address=f"{generator.randint(2, 80)} {generator.choice(_STREETS)}, Bath BA2 4PQ",
                access_notes="Side gate, then the blue door. Park on the drive.",
                emergency_contact=f"Alex {name.split()[-1]}, 07700 9003{index:02}",
                gp="Widcombe Surgery",
                preferences=generator.choice(_PREFERENCES),
            )
        )
        client.created_at = get_now() - timedelta(days=185 + index * 3)
        if name in ARCHIVED_CLIENT_NAMES:
            client.archived_at = get_now() - timedelta(days=20)


def get_seeded_client(name: str) -> Client:
    return find_clients_by_name(name)[0]
