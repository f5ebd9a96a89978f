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
