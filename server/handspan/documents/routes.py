from handspan.documents import receipt_routes, record_routes

BLUEPRINTS = [receipt_routes.blueprint, record_routes.blueprint]
