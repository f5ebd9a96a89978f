id: linz
name: Linz
nameKo: 린츠
localName: Linz
country: AT
area: central
lat: 48.3059
lng: 14.2864
timezone: Europe/Vienna
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, family]
tastes: [art, history]
scene: river-city
palette: night
description:
  en: Museums of media art light up both banks of the Danube. The lattice-topped Linzer torte comes from here.
  ko: 도나우강 양쪽에서 미디어 아트 미술관이 빛나요. 격자무늬 린처 토르테의 고향이에요.
activities:
  - {en: Ars Electronica, ko: 아르스 일렉트로니카}
  - {en: Pöstlingberg tram, ko: 푀스틀링베르크 트램}
  - {en: Linzer torte, ko: 린처 토르테}
nearby:
  - {name: Steyr, nameKo: 슈타이어, lat: 48.0427, lng: 14.4213, travelMinutes: 50}
passInfo:
  mainStation: Linz Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet and InterCity reservations are optional; regional trains take none.
    ko: 레일젯과 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: munich-budapest-train
    mode: train
    operatorId: oebb
    service: Railjet
    calls: {munich: 0, salzburg: 90, linz: 162, vienna: 243, budapest: 410}
    fareEur: 95
    isPassCovered: true
    isApproximate: true
  - id: linz-graz-train
    mode: train
    operatorId: oebb
    service: IC
    calls: {linz: 0, graz: 185}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: linz-melk-train
    mode: train
    operatorId: oebb
    service: CJX
    calls: {linz: 0, melk: 65}
    fareEur: 22
    isPassCovered: true
    changeAt: [Amstetten]
    isApproximate: true
places:
  - id: ars-electronica-center
    name: Ars Electronica Center
    nameKo: 아르스 일렉트로니카 센터
    kind: museum
    lat: 48.30917
    lng: 14.28417
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "AI labs and wall-sized 8K projections", ko: "AI와 8K 영상을 체험하는 곳"}
  - id: postlingberg
    name: Pöstlingberg
    nameKo: 푀스틀링베르크
    kind: viewpoint
    lat: 48.3239
    lng: 14.2583
    visitMinutes: 120
    description: {en: "A steep tram to a pilgrim church", ko: "가파른 트램으로 오르는 언덕 성당"}
  - id: new-cathedral
    name: New Cathedral
    nameKo: 신 대성당
    kind: church
    lat: 48.30023
    lng: 14.28604
    visitMinutes: 30
    description: {en: "Austria's largest church", ko: "오스트리아에서 가장 큰 성당"}
  - id: lentos-art-museum
    name: Lentos Art Museum
    nameKo: 렌토스 미술관
    kind: gallery
    lat: 48.3086
    lng: 14.2894
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Klimt and Schiele in a glowing box", ko: "밤에 빛나는 강변 미술관"}
  - id: leberkas-pepi
    name: Leberkas-Pepi
    nameKo: 레버카스 페피
    kind: restaurant
    lat: 48.30637
    lng: 14.28726
    visitMinutes: 15
    description: {en: "Hot meatloaf rolls in many flavours", ko: "갓 구운 미트로프 샌드위치"}
  - id: konditorei-jindrak
    name: Konditorei Jindrak
    nameKo: 인드라크
    kind: cafe
    lat: 48.3015
    lng: 14.287
    visitMinutes: 45
    description: {en: "The best-known Linzer torte", ko: "린처 토르테의 명가"}
  - id: landstrasse
    name: Landstraße
    nameKo: 란트 거리
    kind: shoppingStreet
    lat: 48.30035
    lng: 14.29094
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The long shopping street with the trams", ko: "트램이 다니는 긴 쇼핑가"}
