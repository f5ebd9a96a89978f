id: athens
name: Athens
nameKo: 아테네
localName: Αθήνα
aliases: [Athina]
country: GR
area: southern
lat: 37.9755
lng: 23.73
timezone: Europe/Athens
rank: 29
nights: {min: 2, usual: 2, max: 4}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, food, art]
scene: ruins
palette: noon
description:
  en: The Parthenon watches over markets and tavernas. See it early, then again floodlit from a rooftop.
  ko: 어느 골목에서든 파르테논 신전이 올려다보여요. 밤에는 루프톱에서 불 켜진 신전을 감상해요.
activities:
  - {en: Acropolis, ko: 아크로폴리스}
  - {en: Plaka, ko: 플라카 지구}
  - {en: Lycabettus sunset, ko: 리카비토스 노을}
nearby:
  - {name: Cape Sounion, nameKo: 수니온곶, lat: 37.6502, lng: 24.0245, travelMinutes: 110}
  - {name: Aegina, nameKo: 에기나, lat: 37.7467, lng: 23.4275, travelMinutes: 70}
passInfo:
  mainStation: Athens (Larissa Station)
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterCity trains between Athens and Thessaloniki need a reservation; suburban trains do not.
    ko: 아테네와 테살로니키를 잇는 인터시티는 예약이 필요하고 근교 열차는 그냥 타요.
places:
  - id: acropolis
    name: Acropolis
    nameKo: 아크로폴리스
    kind: ruins
    lat: 37.97153
    lng: 23.7266
    visitMinutes: 150
    bookAhead: true
    description: {en: "The Parthenon; take the first time slot", ko: "파르테논 신전은 첫 입장이 시원해요"}
  - id: acropolis-museum
    name: Acropolis Museum
    nameKo: 아크로폴리스 박물관
    kind: museum
    lat: 37.96842
    lng: 23.72847
    visitMinutes: 120
    description: {en: "The original Caryatids and frieze", ko: "여인상 기둥의 원본이 있는 곳"}
  - id: plaka
    name: Plaka
    nameKo: 플라카
    kind: district
    lat: 37.97222
    lng: 23.73056
    visitMinutes: 90
    description: {en: "Taverna lanes under the rock", ko: "신전 아래 타베르나 골목"}
  - id: ancient-agora
    name: Ancient Agora
    nameKo: 고대 아고라
    kind: ruins
    lat: 37.975
    lng: 23.7225
    visitMinutes: 90
    description: {en: "Where Socrates argued, by an intact temple", ko: "소크라테스가 토론하던 광장"}
  - id: lycabettus-hill
    name: Lycabettus Hill
    nameKo: 리카비토스 언덕
    kind: viewpoint
    lat: 37.98306
    lng: 23.74694
    visitMinutes: 75
    description: {en: "Sunset from the city's highest point", ko: "시내에서 가장 높은 노을 명소"}
  - id: national-archaeological-museum
    name: National Archaeological Museum
    nameKo: 국립 고고학 박물관
    kind: museum
    lat: 37.98917
    lng: 23.73222
    visitMinutes: 150
    description: {en: "Agamemnon's mask and bronze gods", ko: "아가멤논의 황금 가면"}
  - id: syntagma-square
    name: Syntagma Square
    nameKo: 신타그마 광장
    kind: square
    lat: 37.97556
    lng: 23.73472
    visitMinutes: 30
    description: {en: "The guard changes every hour", ko: "매시 정각의 근위병 교대식"}
  - id: panathenaic-stadium
    name: Panathenaic Stadium
    nameKo: 파나티나이코 경기장
    kind: landmark
    lat: 37.96833
    lng: 23.74111
    visitMinutes: 45
    description: {en: "All-marble home of the 1896 Olympics", ko: "첫 근대 올림픽의 대리석 경기장"}
  - id: monastiraki
    name: Monastiraki
    nameKo: 모나스티라키 광장
    kind: square
    lat: 37.97639
    lng: 23.72361
    visitMinutes: 30
    description: {en: "Rooftop bars facing the Acropolis", ko: "신전이 보이는 루프톱이 모인 광장"}
  - id: areopagus
    name: Areopagus
    nameKo: 아레오파고스 언덕
    kind: viewpoint
    lat: 37.97222
    lng: 23.72361
    visitMinutes: 30
    description: {en: "The slippery rock where St Paul preached", ko: "사도 바울이 설교한 바위 언덕"}
  - id: temple-of-olympian-zeus
    name: Temple of Olympian Zeus
    nameKo: 제우스 신전
    kind: ruins
    lat: 37.96937
    lng: 23.73308
    visitMinutes: 40
    description: {en: "Giant columns beside Hadrian's Arch", ko: "하드리아누스 문 옆 거대한 기둥"}
  - id: odeon-of-herodes-atticus
    name: Odeon of Herodes Atticus
    nameKo: 헤로데스 아티쿠스 음악당
    kind: theatre
    lat: 37.97084
    lng: 23.72452
    visitMinutes: 20
    description: {en: "Roman theatre on the Acropolis slope", ko: "아크로폴리스 비탈의 로마 극장"}
  - id: philopappos-hill
    name: Philopappos Hill
    nameKo: 필로파포스 언덕
    kind: viewpoint
    lat: 37.96722
    lng: 23.72139
    visitMinutes: 60
    description: {en: "The Parthenon at eye level, for free", ko: "파르테논을 정면으로 보는 언덕"}
  - id: roman-agora
    name: Roman Agora
    nameKo: 로만 아고라
    kind: ruins
    lat: 37.97418
    lng: 23.727
    visitMinutes: 35
    description: {en: "Holds the octagonal Tower of the Winds", ko: "팔각형 바람의 탑이 선 시장 터"}
  - id: national-garden
    name: National Garden
    nameKo: 국립 정원
    kind: park
    lat: 37.97417
    lng: 23.73833
    visitMinutes: 45
    description: {en: "Deep shade and tortoises behind parliament", ko: "국회 뒤 거북이 사는 그늘 정원"}
  - id: benaki-museum
    name: Benaki Museum
    nameKo: 베나키 박물관
    kind: museum
    lat: 37.97594
    lng: 23.74041
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Greek life from prehistory onward", ko: "선사부터 근대까지 그리스 생활사"}
  - id: museum-of-cycladic-art
    name: Museum of Cycladic Art
    nameKo: 키클라데스 미술관
    kind: museum
    lat: 37.9757
    lng: 23.74227
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Marble figures that look modern", ko: "현대 조각 같은 5천 년 전 석상"}
  - id: hadrian-s-library
    name: Hadrian's Library
    nameKo: 하드리아누스 도서관
    kind: ruins
    lat: 37.97556
    lng: 23.72611
    visitMinutes: 25
    description: {en: "A wall of columns by the metro exit", ko: "지하철역 앞 로마 도서관 터"}
  - id: kerameikos
    name: Kerameikos
    nameKo: 케라미코스
    kind: ruins
    lat: 37.97833
    lng: 23.71861
    visitMinutes: 50
    description: {en: "The ancient cemetery and city gates", ko: "고대의 묘지와 성문 터"}
  - id: temple-of-poseidon
    name: Temple of Poseidon
    nameKo: 수니온곶 포세이돈 신전
    kind: ruins
    lat: 37.65025
    lng: 24.02456
    visitMinutes: 240
    isExcursion: true
    description: {en: "Sunset through columns on a sea cliff", ko: "바다 절벽 위 신전의 노을"}
  - id: byzantine-and-christian-museum
    name: Byzantine and Christian Museum
    nameKo: 비잔틴 기독교 박물관
    kind: museum
    lat: 37.97507
    lng: 23.74452
    visitMinutes: 90
    description: {en: "Icons in a villa with a garden café", ko: "정원 저택에서 보는 성화"}
  - id: stavros-niarchos-cultural-center
    name: Stavros Niarchos Cultural Center
    nameKo: 니아르코스 문화 센터
    kind: park
    lat: 37.9397
    lng: 23.6917
    visitMinutes: 90
    description: {en: "A park sloping up to a sea view", ko: "바다가 보이는 옥상 공원"}
  - id: kapnikarea
    name: Kapnikarea
    nameKo: 카프니카레아 교회
    kind: church
    lat: 37.97637
    lng: 23.7286
    visitMinutes: 15
    description: {en: "An 11th-century church amid the shops", ko: "쇼핑가 한복판의 천 년 된 교회"}
  - id: lake-vouliagmeni
    name: Lake Vouliagmeni
    nameKo: 불리아그메니 호수
    kind: spa
    lat: 37.8075
    lng: 23.78556
    visitMinutes: 150
    isExcursion: true
    description: {en: "Warm mineral water under a cliff", ko: "절벽 아래 따뜻한 온천 호수"}
  - id: o-thanasis
    name: O Thanasis
    nameKo: 타나시스
    kind: restaurant
    lat: 37.97626
    lng: 23.72636
    visitMinutes: 45
    description: {en: "Kebab on pita just off Monastiraki", ko: "모나스티라키의 케밥 노포"}
  - id: kostas
    name: Kostas
    nameKo: 코스타스
    kind: restaurant
    lat: 37.97492
    lng: 23.73193
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Souvlaki since 1950, until it sells out", ko: "다 팔리면 닫는 수블라키집"}
  - id: karamanlidika
    name: Karamanlidika
    nameKo: 카라만리디카
    kind: restaurant
    lat: 37.98014
    lng: 23.72569
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Cured meats and meze in a deli", ko: "정육 델리에서 먹는 메제"}
  - id: platanos-taverna
    name: Platanos Taverna
    nameKo: 플라타노스
    kind: restaurant
    lat: 37.97432
    lng: 23.7277
    visitMinutes: 75
    description: {en: "Home cooking under Plaka's trees", ko: "플라카 나무 그늘의 가정식"}
  - id: atlantikos
    name: Atlantikos
    nameKo: 아틀란티코스
    kind: restaurant
    lat: 37.97742
    lng: 23.72294
    visitMinutes: 75
    description: {en: "Cheap fried fish down an alley", ko: "골목 안 저렴한 생선튀김"}
  - id: cafe-avissinia
    name: Café Avissinia
    kind: restaurant
    lat: 37.97669
    lng: 23.72366
    visitMinutes: 75
    description: {en: "Meze above the flea market", ko: "벼룩시장 위 전망 좋은 식당"}
  - id: mani-mani
    name: Mani Mani
    nameKo: 마니마니
    kind: restaurant
    lat: 37.96673
    lng: 23.7285
    visitMinutes: 75
    bookAhead: true
    description: {en: "Peloponnese cooking near the museum", ko: "박물관 근처 펠로폰네소스 요리"}
  - id: ermou-street
    name: Ermou Street
    nameKo: 에르무 거리
    kind: shoppingStreet
    lat: 37.97621
    lng: 23.73004
    visitMinutes: 60
    description: {en: "Chain stores from Syntagma downhill", ko: "신타그마에서 이어지는 쇼핑가"}
  - id: monastiraki-flea-market
    name: Monastiraki Flea Market
    nameKo: 모나스티라키 벼룩시장
    kind: market
    lat: 37.97618
    lng: 23.72475
    visitMinutes: 45
    description: {en: "Sandals daily, antiques on Sundays", ko: "가죽 샌들과 일요일의 골동품"}
  - id: varvakios-market
    name: Varvakios Market
    nameKo: 바르바키오스 중앙 시장
    kind: market
    lat: 37.98038
    lng: 23.72763
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Fish, meat, olives and spices", ko: "생선과 올리브, 향신료 시장"}
  - id: kolonaki
    name: Kolonaki
    nameKo: 콜로나키
    kind: shoppingStreet
    lat: 37.97698
    lng: 23.74084
    visitMinutes: 60
    description: {en: "Greek designers and smart cafés", ko: "그리스 디자이너 부티크 동네"}
  - id: attica
    name: Attica
    nameKo: 아티카 백화점
    kind: departmentStore
    lat: 37.97756
    lng: 23.73494
    visitMinutes: 60
    description: {en: "The main department store, by Syntagma", ko: "신타그마 옆 대표 백화점"}
