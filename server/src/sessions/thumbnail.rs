//! The reduced track that session lists draw.

use geo_types::Coord;

use crate::statistics::TrackPoint;

const MAX_POINT_COUNT: usize = 100;
const POLYLINE_PRECISION: u32 = 5;

/// Encodes the points that best keep the track's shape. `points` must not be empty.
pub fn encode_thumbnail(points: &[TrackPoint]) -> anyhow::Result<String> {
    let origin = points[0];
    let lon_scale = origin.lat.to_radians().cos();
    let projected: Vec<_> = points
        .iter()
        .map(|point| Coord {
            x: wrap_longitude(point.lon - origin.lon) * lon_scale,
            y: point.lat,
        })
        .collect();
    let coordinates = select_indices(&projected).into_iter().map(|index| Coord {
        x: points[index].lon,
        y: points[index].lat,
    });
    Ok(polyline::encode_coordinates(
        coordinates,
        POLYLINE_PRECISION,
    )?)
}

/// Maps to the range from -180° to 180°, so that a track across the antimeridian is continuous.
fn wrap_longitude(lon: f64) -> f64 {
    (lon + 180.0).rem_euclid(360.0) - 180.0
}

/// Douglas-Peucker bounded by a point count instead of a tolerance. Sampling at a fixed interval
/// would cut off the turns of a track that goes back and forth.
fn select_indices(coordinates: &[Coord]) -> Vec<usize> {
    let last_index = coordinates.len() - 1;
    let mut indices = vec![0, last_index];
    let mut splits = Vec::from_iter(find_split(coordinates, 0, last_index));
    while indices.len() < MAX_POINT_COUNT
        && let Some(split) = splits.pop()
    {
        indices.push(split.index);
        splits.extend(find_split(coordinates, split.start_index, split.index));
        splits.extend(find_split(coordinates, split.index, split.end_index));
        splits.sort_by(|left, right| left.squared_distance.total_cmp(&right.squared_distance));
    }
    indices.sort_unstable();
    indices
}

/// The point of a range that is farthest from the segment between the range's ends.
struct Split {
    start_index: usize,
    index: usize,
    end_index: usize,
    squared_distance: f64,
}

fn find_split(coordinates: &[Coord], start_index: usize, end_index: usize) -> Option<Split> {
    let (start, end) = (coordinates[start_index], coordinates[end_index]);
    (start_index + 1..end_index)
        .map(|index| Split {
            start_index,
            index,
            end_index,
            squared_distance: get_squared_distance_to_segment(coordinates[index], start, end),
        })
        .max_by(|left, right| left.squared_distance.total_cmp(&right.squared_distance))
}

fn get_squared_distance_to_segment(point: Coord, start: Coord, end: Coord) -> f64 {
    let dot_product = |left: Coord, right: Coord| left.x * right.x + left.y * right.y;
    let (offset, direction) = (point - start, end - start);
    let squared_length = dot_product(direction, direction).max(f64::MIN_POSITIVE);
    let fraction = (dot_product(offset, direction) / squared_length).clamp(0.0, 1.0);
    let remainder = offset - direction * fraction;
    dot_product(remainder, remainder)
}
