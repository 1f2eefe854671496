import pytest

from perron.units.directory_names import derive_directory_name


@pytest.mark.parametrize(
    ("resident_name", "expected"),
    [
        ("Émile Côté", "É. Côté"),
        ("ÉMILE CÔTÉ", "É. CÔTÉ"),
        ("CÔTÉ Émile", "É. CÔTÉ"),
        ("JP Roy", "J. Roy"),
        ("Côté, Émile", "Côté"),
        ("De la Cruz, Maria", "De la Cruz"),
        ("Maria De la Cruz", "M. De la Cruz"),
        ("Mme Louise Tremblay", "L. Tremblay"),
        ("Dr. Priya Nair", "P. Nair"),
        ("Mr. and Mrs. Smith", "Smith"),
        ("Maya & Daniel Chen", "D. Chen"),
        ("Maya Chen et Daniel Roy", "M. Chen"),
        ("Lévesque", "Lévesque"),
    ],
)
def test_the_default_directory_name_omits_first_names(resident_name, expected):
    assert derive_directory_name("307", resident_name) == expected


@pytest.mark.parametrize("resident_name", [None, "VACANT", "Libre", "-"])
def test_a_unit_without_a_name_is_listed_under_its_label(resident_name):
    assert derive_directory_name("307", resident_name) == "307"
