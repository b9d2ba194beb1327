from handspan.documents import record_routes

BLUEPRINTS = [record_routes.blueprint]
