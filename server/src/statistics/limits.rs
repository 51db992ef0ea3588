use crate::sport::Sport;

/// Speeds in m/s above which a change of position or altitude is a GPS error.
pub struct SportLimits {
    pub speed_ms: f64,
    pub vertical_speed_ms: f64,
}

impl SportLimits {
    pub fn for_sport(sport: Sport) -> Self {
        let (speed_ms, vertical_speed_ms) = match sport {
            Sport::Kite | Sport::Wind => (35.0, 3.0),
            Sport::Paragliding => (35.0, 15.0),
            Sport::HangGliding | Sport::Ski | Sport::Snowboard => (45.0, 15.0),
            Sport::Bike => (35.0, 5.0),
            Sport::Run | Sport::Hike => (12.0, 3.0),
            Sport::Other => (60.0, 15.0),
        };
        Self {
            speed_ms,
            vertical_speed_ms,
        }
    }
}
