- id: castles-of-bavaria
  title:
    en: Castles of Bavaria
    ko: 바이에른 고성 여행
  description:
    en: Start with Munich's palaces, then sleep below Neuschwanstein. Finish at the imperial castle in Nuremberg.
    ko: 뮌헨의 궁전을 둘러보고 노이슈반슈타인성 아래에서 묵어요. 마지막은 뉘른베르크의 황제 성이에요.
  companions: family
  stops:
    - {cityId: munich, nights: 3}
    - {cityId: fussen, nights: 2}
    - {cityId: nuremberg, nights: 2}
  photo: fussen-neuschwanstein

- id: italy-for-first-timers
  title:
    en: Italy for first-timers
    ko: 처음 가는 이탈리아
  description:
    en: Four great cities on one high-speed line. Fly into Rome and home from Milan, with no doubling back.
    ko: 고속열차로 대표 도시 네 곳을 이어요. 로마로 들어가 밀라노에서 나오니 되돌아갈 일이 없어요.
  companions: friends
  stops:
    - {cityId: rome, nights: 3}
    - {cityId: florence, nights: 2}
    - {cityId: venice, nights: 2}
    - {cityId: milan, nights: 1}
  photo: rome-colosseum

- id: paris-alps-rome-honeymoon
  title:
    en: Paris, Alps and Rome honeymoon
    ko: 파리·스위스·로마 허니문
  description:
    en: Evenings on the Seine, a morning on the Jungfrau and long Roman dinners. You only unpack three times.
    ko: 센강의 야경, 융프라우의 아침, 로마의 저녁 식사를 함께해요. 짐은 세 번만 풀면 돼요.
  companions: couple
  stops:
    - {cityId: paris, nights: 3}
    - {cityId: interlaken, nights: 2}
    - {cityId: rome, nights: 3}
  photo: paris-eiffel-tower

- id: berlin-to-budapest
  title:
    en: Berlin to Budapest by rail
    ko: 베를린에서 부다페스트까지
  description:
    en: Four capitals and Dresden, joined by direct trains. No ride takes much more than four hours.
    ko: 네 나라의 수도와 드레스덴을 직통 열차로 이어요. 가장 긴 구간도 네 시간 남짓이에요.
  companions: solo
  stops:
    - {cityId: berlin, nights: 3}
    - {cityId: dresden, nights: 1}
    - {cityId: prague, nights: 3}
    - {cityId: vienna, nights: 2}
    - {cityId: budapest, nights: 2}
  photo: berlin-brandenburg-gate

- id: provence-and-the-riviera
  title:
    en: Provence and the Riviera
    ko: 프로방스와 남프랑스 바다
  description:
    en: Take the TGV south to the Palace of the Popes and Cézanne's town. End with three nights by the sea.
    ko: TGV를 타고 교황청과 세잔의 도시로 내려가요. 마지막 사흘은 니스 바닷가에서 보내요.
  companions: couple
  stops:
    - {cityId: paris, nights: 2}
    - {cityId: avignon, nights: 2}
    - {cityId: aix-en-provence, nights: 1}
    - {cityId: nice, nights: 3}
  photo: avignon-palais-des-papes

- id: loire-chateaux
  title:
    en: Châteaux of the Loire
    ko: 루아르 고성과 파리
  description:
    en: See Paris at an easy pace, then settle in Tours. Chenonceau and Amboise are a short train ride away.
    ko: 파리를 여유롭게 보고 투르에 짐을 풀어요. 슈농소성과 앙부아즈성은 기차로 금방이에요.
  companions: family
  stops:
    - {cityId: paris, nights: 4}
    - {cityId: tours, nights: 3}
  photo: chenonceaux-chateau

- id: london-paris-mont-saint-michel
  title:
    en: London, Paris and Mont-Saint-Michel
    ko: 런던·파리와 몽생미셸
  description:
    en: Two capitals joined by the Eurostar. Spend the last night by the abbey, after the day crowds leave.
    ko: 유로스타로 두 도시를 이어요. 마지막 밤에는 인파가 빠진 몽생미셸의 야경을 봐요.
  companions: friends
  stops:
    - {cityId: london, nights: 4}
    - {cityId: paris, nights: 3}
    - {cityId: mont-saint-michel, nights: 1}
  photo: mont-saint-michel

- id: barcelona-to-andalusia
  title:
    en: Barcelona to Andalusia
    ko: 바르셀로나에서 안달루시아까지
  description:
    en: Gaudí first, then the Alhambra and flamenco in Seville. The fast train takes you to Madrid for the flight home.
    ko: 가우디로 시작해 알람브라와 플라멩코를 만나요. 고속열차로 마드리드에 올라와 귀국해요.
  companions: friends
  stops:
    - {cityId: barcelona, nights: 3}
    - {cityId: granada, nights: 2}
    - {cityId: seville, nights: 2}
    - {cityId: madrid, nights: 2}

- id: switzerland-by-train
  title:
    en: Switzerland by train
    ko: 기차로 도는 스위스
  description:
    en: A lake steamer, the Jungfrau railway and the Matterhorn at sunrise. Every leg is a scenic ride.
    ko: 유람선과 융프라우 산악열차를 타고 황금빛 마터호른을 봐요. 이동하는 길도 모두 절경이에요.
  companions: family
  stops:
    - {cityId: lucerne, nights: 2}
    - {cityId: grindelwald, nights: 3}
    - {cityId: zermatt, nights: 2}
    - {cityId: zurich, nights: 1}

- id: portugal-in-a-week
  title:
    en: Portugal in a week
    ko: 포르투갈 일주일
  description:
    en: Sunsets over the Douro, yellow trams and warm custard tarts. Stay in Sintra to reach the palace before the queues.
    ko: 도루강의 노을과 노란 트램, 갓 구운 에그타르트를 즐겨요. 신트라에 묵으면 궁전에 일찍 갈 수 있어요.
  companions: solo
  stops:
    - {cityId: porto, nights: 3}
    - {cityId: lisbon, nights: 3}
    - {cityId: sintra, nights: 1}

- id: croatia-lakes-and-coast
  title:
    en: Croatia's lakes and coast
    ko: 크로아티아 호수와 바다
  description:
    en: Walk Dubrovnik's walls and follow the Adriatic north. Cross Plitvice's waterfalls on the way to Zagreb.
    ko: 두브로브니크 성벽을 걷고 아드리아해를 따라 올라가요. 자그레브로 가는 길에 플리트비체에 들러요.
  companions: couple
  stops:
    - {cityId: dubrovnik, nights: 3}
    - {cityId: split, nights: 2}
    - {cityId: plitvice-lakes, nights: 1}
    - {cityId: zagreb, nights: 2}

- id: nordic-capitals
  title:
    en: Nordic capitals
    ko: 북유럽 네 도시
  description:
    en: Design, harbours and saunas in four waterside capitals. Both ends have a direct flight from Incheon.
    ko: 바다를 낀 네 수도에서 디자인과 사우나를 즐겨요. 갈 때도 올 때도 인천 직항이 있어요.
  companions: solo
  stops:
    - {cityId: copenhagen, nights: 3}
    - {cityId: oslo, nights: 2}
    - {cityId: stockholm, nights: 3}
    - {cityId: helsinki, nights: 2}
