from apiflask import APIBlueprint

BLUEPRINTS: list[APIBlueprint] = []
