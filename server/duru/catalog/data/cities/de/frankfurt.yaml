id: frankfurt
name: Frankfurt
nameKo: 프랑크푸르트
localName: Frankfurt am Main
aliases: [프랑크프루트]
country: DE
area: central
lat: 50.1109
lng: 8.6821
timezone: Europe/Berlin
rank: 31
nights: {min: 1, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [art, shopping, food]
scene: metropolis
palette: sunset
description:
  en: Skyscrapers stand behind a half-timbered square on the Main. Direct flights make it an easy first or last stop.
  ko: 마인강 변 목조 광장 뒤로 고층 빌딩이 솟아 있어요. 직항이 많아 여행의 시작과 끝으로 좋아요.
activities:
  - {en: Römerberg, ko: 뢰머 광장}
  - {en: Städel Museum, ko: 슈테델 미술관}
  - {en: Apple wine, ko: 사과 와인}
nearby:
  - {name: Heidelberg, nameKo: 하이델베르크, lat: 49.4106, lng: 8.7064, travelMinutes: 55}
  - {name: Rüdesheim, nameKo: 뤼데스하임, lat: 49.9787, lng: 7.9234, travelMinutes: 70}
  - {name: Mainz, nameKo: 마인츠, lat: 49.9995, lng: 8.2742, travelMinutes: 35}
passInfo:
  mainStation: Frankfurt (Main) Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Domestic trains need no reservation; TGV and ICE trains to Paris do.
    ko: 독일 국내선은 예약 없이 타고 파리행 TGV와 ICE는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
