"""The body areas that a note can record. A side is always the client's own."""

import enum
from collections.abc import Sequence


class BodyArea(enum.StrEnum):
    LEFT_JAW = "left_jaw"
    RIGHT_JAW = "right_jaw"
    LEFT_NECK = "left_neck"
    RIGHT_NECK = "right_neck"
    LEFT_UPPER_TRAPEZIUS = "left_upper_trapezius"
    RIGHT_UPPER_TRAPEZIUS = "right_upper_trapezius"
    LEFT_SHOULDER = "left_shoulder"
    RIGHT_SHOULDER = "right_shoulder"
    LEFT_CHEST = "left_chest"
    RIGHT_CHEST = "right_chest"
    LEFT_UPPER_ARM = "left_upper_arm"
    RIGHT_UPPER_ARM = "right_upper_arm"
    LEFT_ELBOW = "left_elbow"
    RIGHT_ELBOW = "right_elbow"
    LEFT_FOREARM = "left_forearm"
    RIGHT_FOREARM = "right_forearm"
    LEFT_WRIST_AND_HAND = "left_wrist_and_hand"
    RIGHT_WRIST_AND_HAND = "right_wrist_and_hand"
    LEFT_UPPER_BACK = "left_upper_back"
    RIGHT_UPPER_BACK = "right_upper_back"
    LEFT_LOWER_BACK = "left_lower_back"
    RIGHT_LOWER_BACK = "right_lower_back"
    LEFT_GLUTES = "left_glutes"
    RIGHT_GLUTES = "right_glutes"
    LEFT_HIP = "left_hip"
    RIGHT_HIP = "right_hip"
    LEFT_HAMSTRINGS = "left_hamstrings"
    RIGHT_HAMSTRINGS = "right_hamstrings"
    LEFT_QUADRICEPS = "left_quadriceps"
    RIGHT_QUADRICEPS = "right_quadriceps"
    LEFT_INNER_THIGH = "left_inner_thigh"
    RIGHT_INNER_THIGH = "right_inner_thigh"
    LEFT_KNEE = "left_knee"
    RIGHT_KNEE = "right_knee"
    LEFT_CALF = "left_calf"
    RIGHT_CALF = "right_calf"
    LEFT_SHIN = "left_shin"
    RIGHT_SHIN = "right_shin"
    LEFT_ANKLE = "left_ankle"
    RIGHT_ANKLE = "right_ankle"
    LEFT_FOOT = "left_foot"
    RIGHT_FOOT = "right_foot"
    SCALP = "scalp"
    FACE = "face"
    ABDOMEN = "abdomen"
    SACRUM = "sacrum"
    FULL_BODY = "full_body"


def format_body_areas(areas: Sequence[BodyArea]) -> str:
    """Return "Right shoulder, Lower back (both sides)"."""
    labels: dict[str, None] = {}
    for area in areas:
        region = area.removeprefix("left_").removeprefix("right_")
        is_bilateral = f"left_{region}" in areas and f"right_{region}" in areas
        label = f"{region} (both sides)" if is_bilateral else area.value
        labels[label.replace("_", " ").capitalize()] = None
    return ", ".join(labels)
