id: ohrid
name: Ohrid
nameKo: 오흐리드
localName: Охрид
country: MK
area: eastern
lat: 41.1131
lng: 20.7975
timezone: Europe/Skopje
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature, romance]
scene: alpine-lake
palette: sunset
description:
  en: Byzantine churches perch above one of Europe's oldest lakes. Follow the boardwalk to St John at Kaneo.
  ko: 유럽에서 손꼽히게 오래된 호수 위로 비잔틴 성당이 서 있어요. 물가 길로 카네오까지 걸어요.
activities:
  - {en: St John at Kaneo, ko: 성 요한 카네오 성당}
  - {en: St Naum boat, ko: 성 나움 보트}
  - {en: Samuel's Fortress, ko: 사무일 요새}
nearby:
  - {name: Struga, nameKo: 스트루가, lat: 41.178, lng: 20.6778, travelMinutes: 25}
places:
  - id: church-of-st-john-at-kaneo
    name: Church of St John at Kaneo
    nameKo: 성 요한 카네오 성당
    kind: church
    lat: 41.11109
    lng: 20.78866
    visitMinutes: 45
    description: {en: "The clifftop church of every postcard", ko: "호수 절벽 위의 엽서 속 성당"}
  - id: samuels-fortress
    name: Samuel's Fortress
    nameKo: 사무일 요새
    kind: castle
    lat: 41.115
    lng: 20.791
    visitMinutes: 45
    description: {en: "Walk the ramparts above the lake", ko: "호수가 내려다보이는 성벽"}
  - id: church-of-st-sophia
    name: Church of St Sophia
    nameKo: 성 소피아 성당
    kind: church
    lat: 41.11194
    lng: 20.79389
    visitMinutes: 30
    description: {en: "Frescoes from the 11th century", ko: "11세기 벽화가 남은 성당"}
  - id: st-naum-monastery
    name: St Naum Monastery
    nameKo: 성 나움 수도원
    kind: church
    lat: 40.91389
    lng: 20.7405
    visitMinutes: 270
    isExcursion: true
    description: {en: "Peacocks and springs at the lake's far end", ko: "공작과 샘이 있는 호수 끝 수도원"}
  - id: plaosnik
    name: Plaošnik
    nameKo: 플라오슈니크
    kind: ruins
    lat: 41.11274
    lng: 20.79124
    visitMinutes: 45
    description: {en: "St Clement's school of Slavic letters", ko: "슬라브 문자를 가르친 수도원 터"}
  - id: antiko
    name: Antiko
    nameKo: 안티코
    kind: restaurant
    lat: 41.1125
    lng: 20.7976
    visitMinutes: 75
    description: {en: "Lake fish in an old merchant's house", ko: "옛 저택에서 먹는 호수 생선"}
  - id: st-clement-street
    name: St Clement Street
    nameKo: 성 클레멘트 거리
    kind: shoppingStreet
    lat: 41.1135
    lng: 20.7995
    visitMinutes: 30
    description: {en: "Ohrid pearls and filigree", ko: "오흐리드 진주와 은세공 가게"}
