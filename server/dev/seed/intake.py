def seed_intake_forms() -> None:
    pass
