"""Model attributes that are stored as encrypted JSON.

`name = Encrypted(str)` reads and writes the model's `name_enc` column. Each read decrypts, and a
change is saved only by assignment, not by mutating the returned value.
"""

import uuid
from typing import Any, Generic, Self, TypeVar, overload

from pydantic import TypeAdapter

from handspan.core.database import Entity
from handspan.core.scope import get_scope

ValueT = TypeVar("ValueT")


class Encrypted(Generic[ValueT]):
    def __init__(self, value_type: type[ValueT]) -> None:
        adapter: TypeAdapter[Any] = TypeAdapter(value_type)
        self._parse_json = adapter.validator.validate_json
        self._encode_json = adapter.serializer.to_json

    def __set_name__(self, model: type[Entity], name: str) -> None:
        self._column_name = f"{name}_enc"
        self._associated_data_prefix = f"{model.__tablename__}.{name}:".encode()

    @overload
    def __get__(self, entity: None, model: type[Entity]) -> Self: ...
    @overload
    def __get__(self, entity: Entity, model: type[Entity]) -> ValueT: ...
    def __get__(self, entity: Entity | None, model: type[Entity]) -> Self | ValueT:
        if entity is None:
            return self
        return self.decrypt(entity.id, getattr(entity, self._column_name))

    def __set__(self, entity: Entity, value: ValueT) -> None:
        setattr(entity, self._column_name, self.encrypt(entity.id, value))

    def encrypt(self, row_id: uuid.UUID, value: ValueT) -> bytes | None:
        if value is None:
            return None
        return get_scope().cipher.encrypt(
            self._encode_json(value), self._associated_data_prefix + row_id.bytes
        )

    def decrypt(self, row_id: uuid.UUID, ciphertext: bytes | None) -> ValueT:
        """Decrypt a column value that was selected without loading its entity."""
        value: Any = None
        if ciphertext is not None:
            associated_data = self._associated_data_prefix + row_id.bytes
            value = self._parse_json(get_scope().cipher.decrypt(ciphertext, associated_data))
        return value  # type: ignore[no-any-return]


class OptionalEncrypted(Encrypted[ValueT | None]):
    """An encrypted attribute over a nullable column, in which NULL stands for None."""

    def __init__(self, value_type: type[ValueT]) -> None:
        super().__init__(value_type)
