from handspan.scheduling import availability_routes, busy_block_routes, settings_routes

BLUEPRINTS = [availability_routes.blueprint, busy_block_routes.blueprint, settings_routes.blueprint]
