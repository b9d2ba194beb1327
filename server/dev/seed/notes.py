def seed_notes() -> None:
    pass
