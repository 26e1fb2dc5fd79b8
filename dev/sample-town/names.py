"""Invented names, as pairs of Russian and English."""

MAIN_STREETS = [
    ("Кольцевой бульвар", "Ring Boulevard"), ("Мостовая улица", "Bridge Street"),
    ("Южный проспект", "South Avenue"), ("Северный проспект", "North Avenue"),
    ("Заречная улица", "Riverside Street"), ("Московская улица", "Moscow Street"),
    ("Рязанская улица", "Ryazan Street"), ("Вокзальная улица", "Station Street"),
]

LOCAL_STREETS = [
    (f"{russian} улица", f"{english} Street")
    for russian, english in [
        ("Соборная", "Cathedral"), ("Торговая", "Market"), ("Кузнечная", "Smithy"),
        ("Гончарная", "Potters"), ("Почтовая", "Post"), ("Музейная", "Museum"),
        ("Садовая", "Garden"), ("Липовая", "Linden"), ("Берёзовая", "Birch"), ("Школьная", "School"),
        ("Луговая", "Meadow"), ("Кленовая", "Maple"), ("Полевая", "Field"), ("Сосновая", "Pine"),
        ("Ямская", "Coach"), ("Вишнёвая", "Cherry"), ("Мельничная", "Mill"), ("Озёрная", "Lake"),
        ("Рябиновая", "Rowan"), ("Лесная", "Forest"), ("Цветочная", "Flower"),
        ("Солнечная", "Sunny"), ("Парковая", "Park"), ("Дачная", "Cottage"), ("Тихая", "Quiet"),
        ("Нагорная", "Hill"), ("Родниковая", "Spring"), ("Яблоневая", "Apple"), ("Дубовая", "Oak"),
        ("Каштановая", "Chestnut"), ("Сиреневая", "Lilac"), ("Ольховая", "Alder"),
        ("Речная", "River"), ("Рыбацкая", "Fishers"), ("Паромная", "Ferry"), ("Ивовая", "Willow"),
    ]
]

# Names, a point in the district, and its fill colour.
DISTRICTS = [
    ("Старый город", "Old Town", (0, 0), "#f3dfc1"),
    ("Нагорный", "Hillside", (-430, 620), "#e4e7c8"),
    ("Северный", "Northfield", (60, 900), "#e6dcef"),
    ("Слобода", "Sloboda", (640, 150), "#f4d9d4"),
    ("Посад", "Posad", (-700, 30), "#d9e6ee"),
    ("Заречье", "Zarechye", (-250, -850), "#f1e7bd"),
    ("Луговой", "Meadows", (480, -900), "#d8e9db"),
]

# Names and a point in the block that the park takes.
PARKS = [
    ("Соборный сквер", "Cathedral Square", (0, 0)),
    ("Городской сад", "Town Garden", (-460, 690)),
    ("Парк Победы", "Victory Park", (440, 470)),
    ("Липовый сквер", "Linden Green", (-250, 120)),
    ("Заречная роща", "Zarechye Grove", (260, -860)),
]
RIVERSIDE_PARK = ("Набережный парк", "Riverside Park")
SMALL_PARK = ("Сквер", "Green")
RIVER = ("Вереница", "Verenitsa")
PONDS = [("Садовый пруд", "Garden Pond"), ("Зеркальный пруд", "Mirror Pond")]
