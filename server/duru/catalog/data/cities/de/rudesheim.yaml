id: rudesheim
name: Rüdesheim
nameKo: 뤼데스하임
localName: Rüdesheim am Rhein
aliases: [Ruedesheim]
country: DE
area: central
lat: 49.9787
lng: 7.9234
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, food, romance]
scene: vineyard
palette: golden
description:
  en: A cable car floats over Riesling vines above the Rhine. Boats leave for the castles and the Loreley rock.
  ko: 라인강 변 리슬링 포도밭 위로 케이블카가 지나가요. 로렐라이로 가는 유람선도 여기서 타요.
activities:
  - {en: Vineyard cable car, ko: 포도밭 케이블카}
  - {en: Drosselgasse, ko: 드로셀 골목}
  - {en: Rhine cruise, ko: 라인강 유람선}
nearby:
  - {name: Bacharach, nameKo: 바하라흐, lat: 50.0573, lng: 7.7695, travelMinutes: 75}
  - {name: Loreley, nameKo: 로렐라이, lat: 50.1394, lng: 7.7289, travelMinutes: 60}
passInfo:
  mainStation: Rüdesheim (Rhein)
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
