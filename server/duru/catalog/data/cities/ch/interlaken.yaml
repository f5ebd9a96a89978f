id: interlaken
name: Interlaken
nameKo: 인터라켄
localName: Interlaken
aliases: [인터라켄 오스트]
country: CH
area: alps
lat: 46.6863
lng: 7.8632
timezone: Europe/Zurich
rank: 6
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, romance]
scene: alpine-lake
palette: noon
description:
  en: A town between two turquoise lakes, below the Jungfrau. Mountain trains leave all day and paragliders land in town.
  ko: 두 호수 사이에 자리한 융프라우 여행의 거점이에요. 산악열차를 타고 만년설까지 올라가요.
activities:
  - {en: Jungfraujoch, ko: 융프라우요흐}
  - {en: Paragliding, ko: 패러글라이딩}
  - {en: Lake cruise, ko: 호수 유람선}
nearby:
  - {name: Grindelwald, nameKo: 그린델발트, lat: 46.6242, lng: 8.0414, travelMinutes: 35}
  - {name: Lauterbrunnen, nameKo: 라우터브루넨, lat: 46.5935, lng: 7.9091, travelMinutes: 20}
  - {name: Spiez, nameKo: 슈피츠, lat: 46.6884, lng: 7.6822, travelMinutes: 20}
passInfo:
  mainStation: Interlaken Ost
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: No reservation is required; one is recommended on the GoldenPass Express.
    ko: 예약 없이 탈 수 있고 골든패스 익스프레스는 예약을 권해요.
  benefits:
    en: Both passes cover the boats on Lake Thun and Lake Brienz.
    ko: 두 패스 모두 툰 호수와 브리엔츠 호수 유람선을 탈 수 있어요.
