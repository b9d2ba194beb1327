"""SOAP notes, signing, addenda and phrases."""
