from dataclasses import dataclass

from django.db import models


class Category(models.TextChoices):
    HONEYMOON = "honeymoon"
    EXPERIENCES = "experiences"
    KITCHEN = "kitchen"
    TABLE = "table"
    BED_BATH = "bed_bath"
    FURNITURE = "furniture"
    DECOR = "decor"
    APPLIANCES = "appliances"
    OUTDOORS = "outdoors"
    PETS = "pets"
    CAUSES = "causes"
    PLAYFUL = "playful"
    OTHER = "other"


@dataclass(frozen=True)
class CategoryStyle:
    default_picture_id: str
    tint: str


CATEGORY_STYLES: dict[str, CategoryStyle] = {
    Category.HONEYMOON: CategoryStyle("desert-island", "#DDEFF0"),
    Category.EXPERIENCES: CategoryStyle("clinking-glasses", "#F7E8CC"),
    Category.KITCHEN: CategoryStyle("cooking", "#FBE6D4"),
    Category.TABLE: CategoryStyle("fork-and-knife-with-plate", "#E3EBDC"),
    Category.BED_BATH: CategoryStyle("bed", "#E9E3F3"),
    Category.FURNITURE: CategoryStyle("couch-and-lamp", "#F6E3DD"),
    Category.DECOR: CategoryStyle("potted-plant", "#F1E7D8"),
    Category.APPLIANCES: CategoryStyle("electric-plug", "#E0E8F6"),
    Category.OUTDOORS: CategoryStyle("camping", "#DFEFDF"),
    Category.PETS: CategoryStyle("paw-prints", "#F5EBD3"),
    Category.CAUSES: CategoryStyle("heart-hands", "#F8E1E6"),
    Category.PLAYFUL: CategoryStyle("party-popper", "#FAF0C8"),
    Category.OTHER: CategoryStyle("wrapped-gift", "#F5EFE4"),
}
